import { publishNoticeEndpoint } from '@keelway/domain/notice';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { signInDevAccount } from '../../dev/accounts/createDevAccount';
import { TEST_LOGINS } from '../../dev/accounts/testLogins';
import { launchToMap, openTab, planRoute, pressButton } from './support';

// These tests read the seeded sample notices.
const RECENT_TITLE = 'Rathausschleuse closed for gate repairs';
const OLD_TITLE = 'Shoal in the Flemhuder See';
const SEHESTEDT = { lat: 54.364, lon: 9.821 };
const FLEMHUDE_ANCHORAGE = { lat: 54.3365, lon: 9.9655 };

test('the list shows a recent notice and hides one older than 30 days', async () => {
  await launchToMap();

  openTab('News');

  expect(await screen.findByText(RECENT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(OLD_TITLE)).toBeNull();
});

test('a listed notice opens without a connection', async () => {
  const { connectivity } = await launchToMap();
  openTab('News');
  await screen.findByText(RECENT_TITLE);
  act(() => connectivity.setOnline(false));

  await pressButton(new RegExp(RECENT_TITLE));

  expect(await screen.findByText(/^Both chambers are closed/)).toBeOnTheScreen();
});

test("a route's warning opens its notice, although the list no longer has it", async () => {
  await launchToMap();
  await planRoute(SEHESTEDT, FLEMHUDE_ANCHORAGE);

  fireEvent.press((await screen.findAllByRole('button', { name: 'Read the notice' }))[0]);

  expect(await screen.findByRole('heading', { name: OLD_TITLE })).toBeOnTheScreen();
  expect(screen.getByText(/^1\.1\sm$/)).toBeOnTheScreen();
});

test("markup, quotes and braces in an editor's notice stay text", async () => {
  const title = `<b>"Tom's" lock</b> {{date}} $t(common.back)`;
  const { backend } = await launchToMap({
    setUp: services => signInDevAccount(services.backend.auth, TEST_LOGINS.editor),
  });
  const notice = {
    id: 'markup',
    title,
    body: '<script>1</script>',
    region: 'A & B',
    validFrom: '2027-01-01T00:00:00Z',
  };
  await backend.api.call(publishNoticeEndpoint, { notices: [notice] });
  openTab('News');

  fireEvent.press(await screen.findByText(title));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText('<script>1</script>')).toBeOnTheScreen();
});

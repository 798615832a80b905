import { ApiError } from '@keelway/domain/api';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../../services/ServicesContext';
import { useChartAccess } from '../useChartAccess';

/** The shortest lifetime of a tile token. */
const TOKEN_LIFETIME_MS = MS_PER_HOUR;

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the hook until it has the token "first". Each later call of the function returns "renewed". */
async function renderChartAccess() {
  const call = jest.fn().mockResolvedValueOnce({ token: 'first' }).mockResolvedValue({ token: 'renewed' });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const { result } = renderHook(() => useChartAccess().data?.token, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ backend: { api: { call } } }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  await advanceTime(1);
  return { call, getToken: () => result.current };
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

afterEach(() => jest.useRealTimers());

test('the token is renewed within half of its lifetime', async () => {
  const { getToken } = await renderChartAccess();

  await advanceTime(TOKEN_LIFETIME_MS / 2);

  expect(getToken()).toBe('renewed');
});

test('the token is kept while its renewal fails', async () => {
  const { call, getToken } = await renderChartAccess();
  call.mockRejectedValue(new ApiError('NETWORK', 'The device is offline'));

  await advanceTime(TOKEN_LIFETIME_MS / 2);

  expect(getToken()).toBe('first');
});

test('a failed renewal is repeated within a minute', async () => {
  const { call, getToken } = await renderChartAccess();
  call.mockRejectedValue(new ApiError('NETWORK', 'The device is offline'));
  await advanceTime(TOKEN_LIFETIME_MS / 2);
  call.mockResolvedValue({ token: 'renewed' });

  await advanceTime(MS_PER_MINUTE);

  expect(getToken()).toBe('renewed');
});

test('a token that expired in the background is renewed on return', async () => {
  const { getToken } = await renderChartAccess();
  focusManager.setFocused(false);
  await advanceTime(2 * TOKEN_LIFETIME_MS);

  focusManager.setFocused(true);
  await advanceTime(1);

  expect(getToken()).toBe('renewed');
});

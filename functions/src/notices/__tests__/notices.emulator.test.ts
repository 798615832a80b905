import { randomUUID } from 'node:crypto';

import { newsEndpoint, publishNoticeEndpoint } from '@keelway/domain/notice';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';

import { adminFirestore, callFunction, createAccount, createEditor, createGuest } from '../../../../tests/support';
import { listNews, listRoutingNotices } from '../noticeStore';

// Far from every route and, by its dates, from the news of other tests.
const POSITIONS = [{ lat: -50, lon: 0 }];

function createDraft(fields = {}) {
  const publishedAt = '2001-01-01T00:00:00Z';
  return {
    id: randomUUID(),
    title: 'Lock closed',
    body: 'Gate repairs.',
    region: 'Trave',
    publishedAt,
    validFrom: publishedAt,
    ...fields,
  };
}

async function publish(...notices: object[]) {
  return callFunction(publishNoticeEndpoint, { notices }, await createEditor());
}

async function readNotice(noticeId: string) {
  return (await callFunction(newsEndpoint, { noticeId }, await createGuest())).notices[0];
}

function getIds(notices: { id: string }[]) {
  return notices.map(notice => notice.id);
}

test.each([
  ['a guest', createGuest, 'ACCOUNT_REQUIRED'],
  ['an account without the editor claim', createAccount, 'PERMISSION_DENIED'],
])('%s cannot publish', async (_label, createUser, code) => {
  await expect(
    callFunction(publishNoticeEndpoint, { notices: [createDraft()] }, await createUser()),
  ).rejects.toMatchObject({ code });
});

test('a notice is readable by its id at any age, with its text unchanged', async () => {
  const draft = createDraft({ title: `<b>"Tom's"</b> {{count}} $t(x)` });

  await publish(draft);

  expect(await readNotice(draft.id)).toMatchObject(draft);
});

test('an unknown id is NOT_FOUND', async () => {
  await expect(readNotice('no-such-notice')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('publishing an id again replaces the notice', async () => {
  const draft = createDraft();
  await publish(draft);

  await publish({ ...draft, title: 'Lock open again' });

  expect((await readNotice(draft.id)).title).toBe('Lock open again');
});

test('one invalid row refuses the whole batch', async () => {
  const validDraft = createDraft();

  await expect(publish(validDraft, createDraft({ title: '' }))).rejects.toThrow('notices.1.title');
  await expect(readNotice(validDraft.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the news holds the last 30 days, newest first', async () => {
  const nowMs = Date.parse('2003-06-01T00:00:00Z');
  const ageDays = [31, 29, 1, -1];
  await publish(
    ...ageDays.map(days => createDraft({ id: `age${days}`, publishedAt: formatInstant(nowMs - days * MS_PER_DAY) })),
  );

  expect(getIds((await listNews(adminFirestore, nowMs)).notices)).toEqual(['age1', 'age29']);
});

test('pages list every notice once, also when all have the same time', async () => {
  const publishedAt = '2005-06-01T00:00:00Z';
  const drafts = Array.from({ length: 70 }, (_, index) => createDraft({ id: `paged-${index}`, publishedAt }));
  await publish(...drafts);

  const firstPage = await listNews(adminFirestore, Date.parse(publishedAt));
  const lastPage = await listNews(adminFirestore, Date.parse(publishedAt), firstPage.nextCursor);

  expect(getIds([...firstPage.notices, ...lastPage.notices]).sort()).toEqual(getIds(drafts).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  ['an old closure without an end', { limitationCode: 'OBSTRU' }, true],
  ['a limit that starts later', { limitationCode: 'CLEHEI', validFrom: '2099-01-01T00:00:00Z' }, true],
  ['an ended closure', { limitationCode: 'OBSTRU', validUntil: '2002-01-01T00:00:00Z' }, false],
  ['a caution', { limitationCode: 'CAUTIO' }, false],
])('%s with %j reaching the router is %s', async (_label, fields, isListed) => {
  const draft = createDraft({ positions: POSITIONS, ...fields });
  await publish(draft);

  expect(getIds(await listRoutingNotices(adminFirestore, Date.now())).includes(draft.id)).toBe(isListed);
});

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getAdminEnvironment } from '../../../../dev/backend/admin';
import { adminAuth, adminFirestore, createAccount } from '../../../../tests/support';
import { requirePremium } from '../../entitlement/entitlementStore';
import { readNotice } from '../../notices/noticeStore';
import { setEditorClaim } from '../editorClaim';

const DATE = '2001-01-01T00:00:00Z';
const NOTICE = { title: 'Lock closed', body: 'Gate repairs.', region: 'Trave', publishedAt: DATE, validFrom: DATE };

function runCommand(commandArguments: string[], environment = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../cli.ts'), ...commandArguments],
    {
      env: { ...process.env, ...getAdminEnvironment('test'), ...environment },
    },
  );
}

async function publishFile(rows: object[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'keelway-operator-'));
  const filePath = path.join(directory, 'notices.json');
  await writeFile(filePath, JSON.stringify(rows));
  return runCommand(['publish-notices', filePath]).finally(() => rm(directory, { recursive: true }));
}

async function createVerifiedAccount(claims = {}) {
  const account = await createAccount(claims);
  await adminAuth.updateUser(account.uid, { emailVerified: true });
  return account;
}

test('publish-notices stores the rows of a file', async () => {
  const id = randomUUID();

  await publishFile([{ ...NOTICE, id }]);

  expect(await readNotice(adminFirestore, id)).toMatchObject(NOTICE);
});

test('publish-notices fails on an invalid row and stores nothing', async () => {
  const id = randomUUID();

  await expect(publishFile([{ ...NOTICE, id }, NOTICE])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('row 2, field id'),
  });
  await expect(readNotice(adminFirestore, id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('grant-premium gives the account Premium', async () => {
  const { uid, email } = await createVerifiedAccount();

  await runCommand(['grant-premium', email.toUpperCase(), '2099-12-31']);

  await expect(requirePremium(adminFirestore, uid, Date.now())).resolves.toBeUndefined();
});

test('a command without GCLOUD_PROJECT names that setting', async () => {
  await expect(runCommand(['revoke-editor', 'editor@example.com'], { GCLOUD_PROJECT: '' })).rejects.toMatchObject({
    stderr: expect.stringContaining('GCLOUD_PROJECT is missing'),
  });
});

test('an address without an account is named', async () => {
  await expect(setEditorClaim(adminAuth, 'nobody@example.com', true)).rejects.toThrow(
    'No account has the address nobody@example.com',
  );
});

test.each([
  [true, { other: 1 }, { other: 1, editor: true }],
  [false, { other: 1, editor: true }, { other: 1 }],
])('setting the editor claim to %s keeps other claims', async (isEditor, claims, expectedClaims) => {
  const { uid, email } = await createVerifiedAccount(claims);

  await setEditorClaim(adminAuth, email, isEditor);

  expect((await adminAuth.getUser(uid)).customClaims).toEqual(expectedClaims);
});

test('an unverified address cannot become an editor', async () => {
  await expect(setEditorClaim(adminAuth, (await createAccount()).email, true)).rejects.toThrow('is not verified');
});

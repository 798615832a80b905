import { fuelPriceRowsSchema } from '@keelway/domain/fuel';
import { noticeDraftsSchema } from '@keelway/domain/notice';
import { Command } from 'commander';
import { type App, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { publishFuelPrices } from '../fuelPrices/fuelPriceStore';
import { publishNotices } from '../notices/noticeStore';
import { setEditorClaim } from './editorClaim';
import { grantPremium, revokePremium } from './premiumGrant';
import { readRowFile } from './rowFile';

const program = new Command('npm run operator --').description(
  "Administers the project in GCLOUD_PROJECT with the operator's application default credentials.",
);

/** Without a project id, the Admin SDK would write to the default project of the operator's credentials. */
function createProjectApp(): App {
  const projectId = process.env.GCLOUD_PROJECT?.trim();
  if (!projectId) {
    throw new Error('The setting GCLOUD_PROJECT is missing; set it to the id of the Firebase project');
  }
  return initializeApp({ projectId });
}

function addPublishCommand<Row>(
  name: string,
  description: string,
  rowsSchema: z.ZodType<Row[]>,
  publishRows: (rows: Row[]) => Promise<void>,
): void {
  program
    .command(name)
    .description(description)
    .argument('<file>', 'a JSON array of rows')
    .option('--dry-run', 'print the rows as they would be published, and write nothing')
    .action(async (filePath: string, { dryRun }: { dryRun?: boolean }) => {
      const rows = await readRowFile(filePath, rowsSchema);
      if (dryRun) {
        console.log(JSON.stringify(rows, null, 2));
        return;
      }
      await publishRows(rows);
      console.log(`Rows published: ${rows.length}`);
    });
}

addPublishCommand('publish-notices', 'create or replace notices', noticeDraftsSchema, drafts =>
  publishNotices(getFirestore(createProjectApp()), drafts, Date.now()),
);
addPublishCommand('publish-fuel-prices', 'create or replace fuel prices', fuelPriceRowsSchema, stations =>
  publishFuelPrices(getFirestore(createProjectApp()), stations),
);

program
  .command('grant-editor')
  .description('allow an account to call publishNotice and publishFuelPrices')
  .argument('<email>')
  .action(async (email: string) => {
    await setEditorClaim(getAuth(createProjectApp()), email, true);
    console.log(`${email} is an editor from the next ID token on`);
  });

program
  .command('revoke-editor')
  .description('remove the editor claim from an account')
  .argument('<email>')
  .action(async (email: string) => {
    await setEditorClaim(getAuth(createProjectApp()), email, false);
    console.log(`${email} is no editor once the current ID token expires, within an hour`);
  });

program
  .command('grant-premium')
  .description("replace an account's entitlement with Premium that needs no purchase")
  .argument('<email>')
  .argument('<last-date>', 'the last day of access, as YYYY-MM-DD in UTC')
  .action(async (email: string, lastDate: string) => {
    const app = createProjectApp();
    await grantPremium(getAuth(app), getFirestore(app), email, lastDate);
    console.log(`${email} has Premium through ${lastDate}`);
  });

program
  .command('revoke-premium')
  .description("remove an account's entitlement; a store subscription can still be restored")
  .argument('<email>')
  .action(async (email: string) => {
    const app = createProjectApp();
    await revokePremium(getAuth(app), getFirestore(app), email);
    console.log(`${email} has no entitlement`);
  });

program.parseAsync().catch((error: Error) => program.error(error.message));

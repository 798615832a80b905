import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { program } from 'commander';

import firebaseConfig from '../../firebase.json';
import { PROJECT_ROOT } from '../projectRoot';
import { buildFunctions } from './buildFunctions';

program
  .name('npm run functions:build --')
  .description('Builds the directory that "firebase deploy" uploads.')
  .requiredOption('--network <directory>', 'the output directory of network:build')
  .option('--settings <file>', 'the server settings that are not secrets', 'functions/.env')
  .action(async ({ network, settings }: { network: string; settings: string }) => {
    const outputDirectory = path.join(PROJECT_ROOT, firebaseConfig.functions.source);
    await buildFunctions({
      networkDirectory: network,
      settingsText: await readFile(settings, 'utf8'),
      outputDirectory,
    });
    console.log(`Built ${outputDirectory}`);
  })
  .parseAsync()
  .catch((error: Error) => program.error(error.message));

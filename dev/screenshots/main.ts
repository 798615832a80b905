import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';
import { chromium } from 'playwright-core';

import { LOOPBACK_HOST } from '../backend/addresses';
import { startBackend } from '../backend/startBackend';
import { startAisReceiver } from '../feeds/aisReceiver';
import { buildDevNetwork } from '../network/buildDevNetwork';
import { getPreviewPort } from '../ports';
import { startPreview } from '../preview/startPreview';
import { runSession, type Session } from '../process/session';
import { ALL_VARIANTS, BASIC_VARIANTS } from './devices';
import { findChromium } from './findChromium';
import { runScene } from './runScene';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const program = new Command('screenshots')
  .argument('[pattern]', 'run only the scenes whose name matches this regular expression', '')
  .option('--output <directory>', 'where the PNG files go', 'screenshots')
  .option('--attach', 'use the running "npm run dev" instead of starting a backend')
  .option('--quick', 'capture only the phone, in light and dark, at half the resolution')
  .option('--variants <pattern>', 'capture only the variants that match, such as "dark|large-text"', '')
  .parse();
const options = program.opts<{ output: string; attach?: true; quick?: true; variants: string }>();

async function loadScenes(pattern: RegExp): Promise<Scene[]> {
  const files = (await readdir(SCENE_DIRECTORY)).map(name => path.join(SCENE_DIRECTORY, name));
  const modules: { scenes: Scene[] }[] = await Promise.all(files.map(file => import(file)));
  return modules.flatMap(module => module.scenes).filter(scene => pattern.test(scene.name));
}

/** Returns the preview's port. */
async function startServers(session: Session): Promise<number> {
  const backend = await startBackend(session, { profile: 'screenshots', buildNetwork: async () => buildDevNetwork() });
  session.defer(startAisReceiver(backend.addresses.functionsUrl));
  const port = getPreviewPort('screenshots');
  session.defer(await startPreview({ port, ...backend }));
  return port;
}

void runSession(async session => {
  const executablePath = findChromium();
  const scenes = await loadScenes(new RegExp(program.processedArgs[0]));
  const previewUrl = `http://${LOOPBACK_HOST}:${options.attach ? getPreviewPort('dev') : await startServers(session)}`;
  const outputDirectory = path.resolve(options.output);
  await mkdir(outputDirectory, { recursive: true });
  const browser = await chromium.launch({ executablePath });
  session.defer(() => browser.close());

  let failedCount = 0;
  for (const scene of scenes) {
    const variants = (scene.isMain && !options.quick ? ALL_VARIANTS : BASIC_VARIANTS).filter(({ name }) =>
      new RegExp(options.variants).test(name),
    );
    const failures = [];
    for (const language of new Set(variants.map(variant => variant.language))) {
      failures.push(
        ...(await runScene(scene, {
          browser,
          previewUrl,
          outputDirectory,
          language,
          variants: variants.filter(variant => variant.language === language),
          scaleFactor: options.quick ? 1 : 2,
        })),
      );
    }
    console.log([`${failures.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name}`, ...new Set(failures)].join('\n  '));
    failedCount += failures.length === 0 ? 0 : 1;
  }
  console.log(
    `${scenes.length - failedCount} scenes passed and ${failedCount} failed; pictures are in ${outputDirectory}`,
  );
  return failedCount === 0 && scenes.length > 0 ? 0 : 1;
});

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
import { findChromium } from './findChromium';
import { runScene } from './runScene';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const program = new Command('screenshots')
  .argument('[pattern]', 'run only the scenes whose name matches this regular expression', '')
  .option('--output <directory>', 'where the PNG files go', 'screenshots')
  .option('--attach', 'use the running "npm run dev" instead of starting a backend')
  .option('--quick', 'capture only the phone, in light and dark, at half the resolution')
  .option('--scenes <file>', 'take the scenes from this module instead of dev/screenshots/scenes')
  .parse();
const options = program.opts<{ output: string; attach?: true; quick?: true; scenes?: string }>();

async function loadScenes(pattern: RegExp): Promise<Scene[]> {
  const files = options.scenes
    ? [path.resolve(options.scenes)]
    : (await readdir(SCENE_DIRECTORY)).map(name => path.join(SCENE_DIRECTORY, name));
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
    const hasExtraDevices = scene.isMain === true && !options.quick;
    const failures = [];
    for (const language of hasExtraDevices ? ['en', 'de'] : ['en']) {
      failures.push(
        ...(await runScene(scene, {
          browser,
          previewUrl,
          outputDirectory,
          language,
          hasExtraDevices,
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

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { BuildError, getErrorMessage } from '../BuildError';
import { readGeoJsonLines } from './geoJsonReaders';
import { parseOplWay } from './opl';
import type { FeatureHandler } from './sourceFeature';

/** Every tag that makes an object relevant to some stage of the build, as `osmium tags-filter` expressions. */
const TAG_FILTERS = [
  'waterway',
  'seamark:type',
  'seamark:harbour:category',
  'seamark:small_craft_facility:category',
  'bridge',
  'lock',
  'water',
  'mooring',
  'natural=water,reef,shoal',
  'wetland=tidalflat',
  'man_made=breakwater,groyne,bridge,pipeline,goods_conveyor',
  'building=bridge',
  'w/power=line,minor_line,cable',
  'w/communication=line',
  'w/aerialway',
  ...['maxheight*', 'maxairdraft*', 'maxdraft*', 'maxdraught*', 'maxwidth*', 'draft', 'depth'].map(key => `n/${key}`),
  'seamark:bridge:*',
  'seamark:cable_overhead:*',
  'seamark:pipeline_overhead:*',
  'leisure=marina,slipway',
  'place=city,town,village,island,islet',
];

interface OsmiumOptions {
  readOutput?: (stdout: Readable) => Promise<unknown>;
  allowedExitCodes?: number[];
}

async function runOsmium(
  sourcePath: string,
  commandArguments: string[],
  { readOutput = text, allowedExitCodes = [0] }: OsmiumOptions = {},
): Promise<void> {
  const child = spawn('osmium', commandArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn').catch(error => {
    throw new BuildError(`${sourcePath}: reading .osm.pbf needs osmium-tool on PATH (${getErrorMessage(error)})`);
  });
  try {
    const [[exitCode], stderr] = await Promise.all([
      once(child, 'close'),
      text(child.stderr),
      readOutput(child.stdout),
    ]);
    if (!allowedExitCodes.includes(exitCode)) {
      throw new BuildError(`${sourcePath}: osmium ${commandArguments[0]} failed: ${stderr.trim()}`);
    }
  } finally {
    child.kill();
  }
}

/** Returns the ids, such as `w42`, of the ways that refer to a node that is not in the extract. */
async function findClippedWayIds(sourcePath: string, filteredPath: string): Promise<Set<string>> {
  const wayIds = new Set<string>();
  await runOsmium(sourcePath, ['check-refs', '--show-ids', filteredPath], {
    allowedExitCodes: [0, 1],
    async readOutput(stdout) {
      for await (const line of createInterface(stdout)) {
        wayIds.add(line.split(' in ')[1]);
      }
    },
  });
  return wayIds;
}

/** `osmium export` drops a way that lacks a node, which loses whole canals and weirs along the edge of an extract. */
async function readClippedWays(sourcePath: string, filteredPath: string, onFeature: FeatureHandler): Promise<void> {
  const wayIds = await findClippedWayIds(sourcePath, filteredPath);
  if (wayIds.size === 0) {
    return;
  }
  const [idPath, waysPath, oplPath] = ['ids.txt', 'clipped.osm.pbf', 'clipped.opl'].map(name =>
    path.join(path.dirname(filteredPath), name),
  );
  await writeFile(idPath, [...wayIds].join('\n'));
  await runOsmium(sourcePath, ['getid', '--add-referenced', '--id-file', idPath, '-o', waysPath, filteredPath], {
    allowedExitCodes: [0, 1],
  });
  await runOsmium(sourcePath, ['add-locations-to-ways', '--ignore-missing-nodes', '-o', oplPath, waysPath]);
  for await (const line of createInterface(createReadStream(oplPath))) {
    parseOplWay(line).forEach(onFeature);
  }
}

/** Returns the absolute path of the plain PBF file. osmium reads it several times, so it cannot be piped. */
async function decompressSource(sourcePath: string, workDirectory: string): Promise<string> {
  if (!/\.gz$/i.test(sourcePath)) {
    return path.resolve(sourcePath);
  }
  const plainPath = path.join(workDirectory, 'source.osm.pbf');
  await pipeline(createReadStream(sourcePath), createGunzip(), createWriteStream(plainPath)).catch(error => {
    throw new BuildError(`${sourcePath}: ${getErrorMessage(error)}`, { cause: error });
  });
  return plainPath;
}

export async function readOsmPbf(
  sourcePath: string,
  onFeature: FeatureHandler,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'keelway-osm-'));
  const filteredPath = path.join(workDirectory, 'filtered.osm.pbf');
  try {
    const input = ['--input-format', 'pbf', await decompressSource(sourcePath, workDirectory)];
    await runOsmium(sourcePath, ['tags-filter', '--remove-tags', '-o', filteredPath, ...input, ...TAG_FILTERS]);
    onProgress(0.4);
    await runOsmium(sourcePath, ['export', '--output-format', 'geojsonseq', filteredPath], {
      readOutput: stdout => readGeoJsonLines(`${sourcePath} (as exported by osmium)`, stdout, onFeature),
    });
    onProgress(0.9);
    await readClippedWays(sourcePath, filteredPath, onFeature);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}

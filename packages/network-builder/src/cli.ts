import { type Bounds, boundsSchema } from '@keelway/domain/geo';
import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';

import { BuildError } from './BuildError';
import { buildNetwork, type ProgressHandler } from './buildNetwork';
import { formatReport } from './output/report';

interface CommandOptions {
  output: string;
  sea?: string;
  bbox?: Bounds;
  sample?: boolean;
  credit?: string[];
}

function parseBounds(text: string): Bounds {
  const values = text.split(',').map(part => (part.trim() === '' ? NaN : Number(part)));
  const [west, south, east, north] = values;
  const result = boundsSchema.safeParse({ west, south, east, north });
  if (values.length !== 4 || !result.success || west === east || south === north) {
    throw new InvalidArgumentError('Expected WEST,SOUTH,EAST,NORTH in degrees, with WEST < EAST and SOUTH < NORTH.');
  }
  return result.data;
}

/** Draws a bar for each stage on stderr; without a terminal it prints a line every few seconds. */
function createProgressDisplay(): { onProgress: ProgressHandler; stop: (isComplete: boolean) => void } {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {duration_formatted} {stage}',
    barsize: 20,
    stream: process.stderr,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  let currentStage: string | null = null;

  function stop(isComplete: boolean): void {
    if (isComplete) {
      bar.update(1);
    }
    bar.stop();
  }

  function onProgress(stage: string, fraction: number): void {
    if (stage !== currentStage) {
      stop(true);
      currentStage = stage;
      bar.start(1, 0, { stage });
    }
    bar.update(fraction);
  }
  return { onProgress, stop };
}

async function runBuild(sourcePaths: string[], options: CommandOptions, command: Command): Promise<void> {
  if (sourcePaths.length === 0 && options.sea === undefined) {
    command.error('error: give at least one source or --sea');
  }
  const { onProgress, stop } = createProgressDisplay();
  try {
    const report = await buildNetwork({
      outputDirectory: options.output,
      sourcePaths,
      seaPath: options.sea,
      bounds: options.bbox,
      isSample: options.sample,
      credits: options.credit,
      onProgress,
    });
    stop(true);
    console.log(formatReport(report));
  } catch (error) {
    stop(false);
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (error instanceof BuildError || isSystemError) {
      command.error(`error: ${error.message}`);
    }
    throw error;
  }
}

void new Command('network:build')
  .description('Builds a routing network from OpenStreetMap features.')
  .argument('[source...]', '.osm.pbf, .geojson or .geojsonl files, optionally gzipped')
  .requiredOption('--output <directory>', 'the network directory to create or replace')
  .option('--sea <file>', 'untagged sea polygons, as GeoJSON')
  .option('--bbox <west,south,east,north>', 'the area to keep (default: Europe and North America)', parseBounds)
  .option('--sample', 'mark the network as sample data that is not for navigation')
  .option(
    '--credit <text>',
    'an attribution to show on the map; repeat it for each source (default: OpenStreetMap)',
    (text, credits: string[] = []) => [...credits, text],
  )
  .action(runBuild)
  .parseAsync();

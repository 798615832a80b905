import path from 'node:path';

import type { Bounds } from '@keelway/domain/geo';
import { writeManifest, writeOpenWater, writePlaces, writeWaterways } from '@keelway/router/format';

import { BuildError } from './BuildError';
import { buildWaterways, type WaterwayResult } from './buildWaterways';
import { areBoundsIntersecting, getGeometryBounds } from './geometry/positions';
import { buildChains } from './graph/buildChains';
import { ChainIndex } from './graph/ChainIndex';
import { assertReadableSource, readSource } from './input/readSource';
import type { FeatureHandler } from './input/sourceFeature';
import { buildOpenWater, loadTideStations, OpenWaterCollector, type TideStation } from './openWater';
import { assertReplaceable, replaceDirectory } from './output/replaceDirectory';
import {
  type BuildReport,
  countUnparsedValue,
  summarizeOpenWater,
  summarizePlaces,
  summarizeWaterways,
  type UnparsedValues,
} from './output/report';
import { PlaceCollector } from './PlaceCollector';
import { TagReader } from './tags/TagReader';
import { WaterwayCollector } from './WaterwayCollector';

/** Europe and North America. */
const DEFAULT_BOUNDS: Bounds = { west: -180, south: 7, east: 60, north: 81 };

/** Gets the name of the current stage, and the fraction of it that is done. */
export type ProgressHandler = (stage: string, fraction: number) => void;

interface BuildOptions {
  outputDirectory: string;
  /** `.osm.pbf`, `.geojson` and `.geojsonl` files, optionally gzipped. */
  sourcePaths: readonly string[];
  /** A GeoJSON file of untagged sea polygons. */
  seaPath?: string;
  bounds?: Bounds;
  /** Marks the network as approximate, so that the app labels it as not for navigation. */
  isSample?: boolean;
  /** The attributions that the map shows. Defaults to OpenStreetMap's. */
  credits?: string[];
  /** Replaces the tide database, which decides where the sea is tidal. */
  tideStations?: readonly TideStation[];
  onProgress?: ProgressHandler;
}

/** The chains are the largest data of the build, and are released when this returns. */
function joinLines(waterwayCollector: WaterwayCollector, openWaterCollector: OpenWaterCollector): WaterwayResult {
  const index = new ChainIndex(buildChains(waterwayCollector.graph));
  openWaterCollector.resolveUnclassifiedAreas(index);
  return buildWaterways(index, waterwayCollector);
}

/** Builds a network and replaces `outputDirectory` with it. After any failure, that directory is unchanged. */
export async function buildNetwork(options: BuildOptions): Promise<BuildReport> {
  const { outputDirectory, sourcePaths, seaPath, bounds = DEFAULT_BOUNDS, isSample = false, onProgress } = options;
  const inputPaths = seaPath === undefined ? sourcePaths : [...sourcePaths, seaPath];
  inputPaths.forEach(assertReadableSource);
  assertReplaceable(outputDirectory, inputPaths);

  let featureCount = 0;
  async function readFile(filePath: string, onFeature: FeatureHandler): Promise<void> {
    const stage = `Reading ${path.basename(filePath)}`;
    onProgress?.(stage, 0);
    await readSource(
      filePath,
      feature => {
        if (areBoundsIntersecting(getGeometryBounds(feature.geometry), bounds)) {
          featureCount += 1;
          onFeature(feature);
        }
      },
      fraction => onProgress?.(stage, fraction),
    );
  }

  const unparsedValues: UnparsedValues = new Map();
  const waterwayCollector = new WaterwayCollector(bounds);
  const placeCollector = new PlaceCollector();
  const openWaterCollector = new OpenWaterCollector(bounds);
  for (const sourcePath of sourcePaths) {
    await readFile(sourcePath, ({ tags, geometry }) => {
      const reader = new TagReader(tags, (key, value) => countUnparsedValue(unparsedValues, key, value));
      waterwayCollector.addFeature(reader, geometry);
      placeCollector.addFeature(reader, geometry);
      openWaterCollector.addFeature(reader, geometry);
    });
  }
  if (seaPath !== undefined) {
    await readFile(
      seaPath,
      ({ geometry }) => geometry.type === 'Polygon' && openWaterCollector.addSeaPolygon(geometry.coordinates),
    );
  }

  if (featureCount === 0) {
    const { west, south, east, north } = bounds;
    throw new BuildError(
      `no feature lies within the bounding box ${west},${south},${east},${north}; check --bbox, and that positions are [longitude, latitude]`,
    );
  }

  onProgress?.('Joining lines and structures', 0);
  const waterways = joinLines(waterwayCollector, openWaterCollector);
  const tideStations = options.tideStations ?? (seaPath === undefined ? [] : await loadTideStations());
  const openWater = buildOpenWater(openWaterCollector, waterways, tideStations, onProgress);
  const { graph } = openWater;
  const places = placeCollector.buildModel(graph);

  onProgress?.('Writing the network', 0);
  return replaceDirectory(outputDirectory, directory => {
    const { componentCount } = writeWaterways(directory, graph);
    writeOpenWater(directory, openWater);
    writePlaces(directory, places);
    writeManifest(directory, { builtAt: new Date().toISOString(), isSample, credits: options.credits });
    return {
      ...summarizeWaterways(graph, waterways),
      ...summarizePlaces(places),
      componentCount,
      openWater: summarizeOpenWater(openWater),
      unparsedValues,
    };
  });
}

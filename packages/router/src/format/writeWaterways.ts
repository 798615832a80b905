import path from 'node:path';

import type { StructureLimits } from '@keelway/domain/navigability';

import { buildExtentSections } from './extents';
import { buildChunkSections, buildPointSections } from './geometry';
import type { EdgeFacts, WaterwayModel } from './model';
import { RecordTableWriter } from './recordTable';
import { writeSectionFile } from './sections';
import { buildTopology } from './topology';
import { type StructureDetails, WATERWAY_FILE_NAME, type WaterwaySections } from './waterwayLayout';

export function buildWaterwaySections(model: WaterwayModel): WaterwaySections {
  const topology = buildTopology(model);
  const points = buildPointSections(model);
  const facts = new RecordTableWriter<EdgeFacts>();
  const limits = new RecordTableWriter<StructureLimits>();
  const details = new RecordTableWriter<StructureDetails>();
  const texts = new RecordTableWriter<string | null>();
  return {
    ...topology,
    ...points,
    ...buildChunkSections(points),
    ...buildExtentSections({ ...topology, edgeLengthsM: points.edgeLengthsM }, model.structures),
    edgeFacts: Uint32Array.from(model.edges, edge => facts.addRecord(edge.facts)),
    edgeNames: Uint32Array.from(model.edges, edge => texts.addRecord(edge.name)),
    structureLimits: Uint32Array.from(model.structures, structure => limits.addRecord(structure.limits)),
    structureDetails: Uint32Array.from(model.structures, ({ name, position, hours, vhf }) =>
      details.addRecord({ name, position, hoursText: texts.addRecord(hours), vhf }),
    ),
    factRecords: facts.encode(),
    limitRecords: limits.encode(),
    detailRecords: details.encode(),
    texts: texts.encode(),
  };
}

/** Writes the line network, which may be empty, into the existing `networkDirectory`. */
export function writeWaterways(networkDirectory: string, model: WaterwayModel): { componentCount: number } {
  const sections = buildWaterwaySections(model);
  writeSectionFile(path.join(networkDirectory, WATERWAY_FILE_NAME), sections);
  return { componentCount: new Set(model.edges.map(edge => sections.nodeComponents[edge.fromNode])).size };
}

import type { Span } from '@keelway/domain/navigability';

import { getLeast } from './quantities';
import { markLiftSpans } from './spanTags';

/** Anything above the water that limits a boat's height. */
export interface OverheadTags {
  kind: 'bridge' | 'cable';
  /** `utility` is a cable, pipeline, conveyor or gate. `road` includes paths, tramways and aqueducts. */
  use: 'road' | 'railway' | 'utility';
  /** The OpenStreetMap `layer`; a higher one passes above a lower one. */
  layer: number;
  name: string | null;
  spans: Span[];
  hours: string | null;
  vhf: string | null;
  /** Mapped for boats. Otherwise the feature, such as a road or a power line, gives no height. */
  isSeamark: boolean;
  /** A tag states whether it opens, so a road line at the same crossing does not change that. */
  hasCategory: boolean;
}

/** The layer of a structure that has none tagged. */
export const DEFAULT_LAYER = 1;

function mergeSpanTypes(first: OverheadTags, second: OverheadTags, spanIndex: number): Span['type'] {
  const types = [first, second].filter(tags => tags.hasCategory).map(tags => tags.spans[spanIndex].type);
  return (['fixed', 'lift', 'opening'] as const).find(type => types.includes(type)) ?? 'fixed';
}

function mergeSpans(first: OverheadTags, second: OverheadTags): Span[] {
  if (first.spans.length !== second.spans.length) {
    return second.spans.some(span => span.type === 'lift') ? markLiftSpans(first.spans) : first.spans;
  }
  return first.spans.map((span, index) => ({
    type: mergeSpanTypes(first, second, index),
    clearanceM: getLeast(span.clearanceM, second.spans[index].clearanceM),
    openClearanceM: getLeast(span.openClearanceM, second.spans[index].openClearanceM),
    widthM: getLeast(span.widthM, second.spans[index].widthM),
  }));
}

/** Combines two descriptions of one structure: the stricter values, and the texts of `first` where it has them. */
export function mergeOverheadTags(first: OverheadTags, second: OverheadTags): OverheadTags {
  return {
    ...first,
    name: first.name ?? second.name,
    spans: mergeSpans(first, second),
    hours: first.hours ?? second.hours,
    vhf: first.vhf ?? second.vhf,
    hasCategory: first.hasCategory || second.hasCategory,
  };
}

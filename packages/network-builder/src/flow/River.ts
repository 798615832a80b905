/** A model-made estimate from the river's gradient and regulation. It was not checked against measurements. */
export const ESTIMATE = 'estimate';

/** Starts at a place on the river and ends at the next. The flow is in the fairway at mean discharge, in km/h. */
type Reach = readonly [place: string, lat: number, lon: number, flowKmh: number, source: string];

export interface River {
  /** Its names along its course, without an article or a word for "river". */
  names: readonly string[];
  /** From upstream to downstream. */
  reaches: readonly Reach[];
  /** Where the last reach ends: the mouth, or the limit of the tide. */
  end: readonly [place: string, lat: number, lon: number];
}

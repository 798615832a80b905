export * from './DisjointSets';
export * from './manifest';
export * from './model';
export type * from './places/model';
export { writePlaces } from './places/writePlaces';
export * from './recordTable';
export * from './sections';
export * from './Waterways';
export { writeWaterways } from './writeWaterways';

export * from './DisjointSets';
export * from './manifest';
export * from './model';
export * from './recordTable';
export * from './sections';
export * from './Waterways';
export { writeWaterways } from './writeWaterways';

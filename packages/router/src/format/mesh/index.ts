export * from './grid';
export * from './locate';
export * from './openWaterFile';
export * from './shore';
export * from './trace';
export { type MeshPoint, WaterMesh, WritableMesh } from './WaterMesh';

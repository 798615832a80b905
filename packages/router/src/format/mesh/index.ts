export * from './grid';
export * from './locate';
export * from './openWaterFile';
export * from './shore';
export * from './trace';
export * from './WaterMesh';

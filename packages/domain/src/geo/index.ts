export * from './coordinates';
export * from './lineSimplifier';
export * from './mercator';
export * from './padBounds';
export * from './polyline';
export * from './roundPosition';
export * from './segment';
export * from './spherical';

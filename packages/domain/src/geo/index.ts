export * from './coordinates';
export * from './mercator';
export * from './padBounds';
export * from './polyline';
export * from './segment';
export * from './spherical';

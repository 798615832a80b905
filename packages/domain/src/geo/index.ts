export * from './coordinates';
export * from './mercator';
export * from './padBounds';
export * from './polyline';
export * from './spherical';

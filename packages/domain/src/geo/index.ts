export * from './coordinates';
export * from './mercator';
export * from './polyline';
export * from './spherical';

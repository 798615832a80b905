export * from './coordinates';
export * from './polyline';
export * from './spherical';

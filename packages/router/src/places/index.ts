export * from './Chart';
export * from './describePosition';
export * from './findAreaPois';
export * from './findCorridorPois';
export * from './Places';
export * from './searchPlaces';

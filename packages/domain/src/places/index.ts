export * from './coordinateParser';
export * from './poi';
export * from './poiEndpoints';
export * from './schedule';
export * from './search';
export * from './tiles';

export * from './buildOpenWater';
export * from './OpenWaterCollector';
export { loadTideStations, type TideStation } from './tides';

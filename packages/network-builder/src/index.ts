export { buildNetwork, type BuildOptions, type ProgressHandler } from './buildNetwork';
export { type BuildReport, formatReport } from './output/report';

export { buildNetwork } from './buildNetwork';
export type { BuildReport } from './output/report';

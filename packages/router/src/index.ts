export { loadNetwork, type Network } from './network';
export { type PlanOptions, planRoute } from './planning/planRoute';

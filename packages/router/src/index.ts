export { loadNetwork, type Network } from './network';
export { planRoute } from './planning/planRoute';

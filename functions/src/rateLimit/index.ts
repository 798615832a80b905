export { enforceRateLimit } from './enforceRateLimit';
export { createMemoryRateLimiter } from './memoryRateLimiter';
export type { RateLimit } from './rateLimit';

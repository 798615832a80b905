import type { HttpsOptions } from 'firebase-functions/https';

// At least twice the peak memory in docs/performance.md. Other functions keep the default of 256 MiB and 80 requests.

/** For a function that holds the places, the chart or the tide stations, and answers in milliseconds of CPU time. */
export const LOOKUP_INSTANCE: HttpsOptions = { memory: '512MiB', concurrency: 40 };

/** For a function that handles a whole route. Its work is synchronous, so concurrent requests wait for each other. */
export const ROUTE_INSTANCE: HttpsOptions = { memory: '1GiB', concurrency: 8 };

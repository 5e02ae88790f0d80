import type { gauges as english } from '../en/gauges';

export const gauges: typeof english = {};

import type { Uptime } from './types';

/** Since the page was opened. */
export const uptime: Uptime = () => performance.now();

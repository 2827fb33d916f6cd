import type { Haptics } from './types';

const PATTERNS = { tap: [10], success: [15, 60, 15], error: [80] };

/** Safari has no `vibrate`. */
export const haptics: Haptics = (kind) => void navigator.vibrate?.(PATTERNS[kind]);

import NativeDevice from '../../specs/NativeDevice';
import type { Uptime } from './types';

/** Since the phone started, sleep included. */
export const uptime: Uptime = () => NativeDevice.uptimeMs();

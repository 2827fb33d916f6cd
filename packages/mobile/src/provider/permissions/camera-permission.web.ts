import type { CameraPermission } from './types';

export const cameraPermission: CameraPermission = {
  /** A browser asks when the camera starts, and the camera view reports a refusal. */
  async request() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some((device) => device.kind === 'videoinput') ? 'granted' : 'unavailable';
  },
  openSettings: null,
};

import NativeDevice from '../../specs/NativeDevice';

/** Fixed when the app is built. A link or a QR code never changes it. */
export const serverOrigin: string = `https://${NativeDevice.serverHost()}`;

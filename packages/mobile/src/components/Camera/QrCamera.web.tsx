import type { ReactElement } from 'react';

import { decodeQr } from '@identity-check/browser';

import type { QrCameraProps } from './qr-camera-props';
import { WebCameraView } from './WebCameraView';

export function QrCamera({ label, onCode, onFailed }: QrCameraProps): ReactElement {
  const read = async (video: HTMLVideoElement) => {
    const text = await decodeQr(video);
    if (text !== null) onCode(text);
  };
  return <WebCameraView facing="back" label={label} onFrame={read} onFailed={onFailed} />;
}

import { useEffect, useState } from 'react';
import type { Image } from 'react-native-nitro-image';
import {
  HybridFrameConverter,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

const RESOLUTION = { width: 480, height: 640 };
const FRAME_GAP_MS = 100;

interface Mailbox {
  onFrame: (frame: Frame) => void;
  take: () => Image | undefined;
}

function createMailbox(): Mailbox {
  let latest: Image | undefined;
  const put = (image: Image): void => {
    latest?.dispose();
    latest = image;
  };
  // The camera's thread gets its own copy, which lasts from frame to frame.
  const pace = { lastMs: 0 };
  return {
    onFrame: (frame) => {
      'worklet';
      try {
        if (Math.abs(Date.now() - pace.lastMs) < FRAME_GAP_MS) return;
        pace.lastMs = Date.now();
        scheduleOnRN(put, HybridFrameConverter.convertFrameToImage(frame));
      } finally {
        frame.dispose();
      }
    },
    take: () => {
      const image = latest;
      latest = undefined;
      return image;
    },
  };
}

/**
 * A camera output that keeps the newest frame as an upright image, in memory only. `take` gives
 * each image once, and the caller disposes of it. A new `resolution` object restarts the output.
 */
export function useLatestImage(resolution = RESOLUTION): {
  output: CameraFrameOutput;
  take: Mailbox['take'];
} {
  const [{ onFrame, take }] = useState(createMailbox);
  useEffect(() => () => take()?.dispose(), [take]);
  const output = useFrameOutput({
    targetResolution: resolution,
    // Android can make a bitmap of this format, and not of its native one.
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: () => undefined,
  });
  return { output, take };
}

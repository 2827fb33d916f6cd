import { useEffect } from 'react';

type OnFrame = (frame: { jpeg: Uint8Array; dispose: () => void }) => void;

const listeners = new Set<OnFrame>();

/** Frames and images that were handed to the app and not yet disposed of. */
export const undisposed = new Set<object>();

function tracked<T extends object>(members: T): T & { dispose: () => void } {
  const made = { ...members, dispose: () => void undisposed.delete(made) };
  undisposed.add(made);
  return made;
}

const imageOf = (jpeg: Uint8Array): object =>
  tracked({
    width: 480,
    height: 640,
    mirrorHorizontallyAsync: async () => imageOf(jpeg),
    cropAsync: async () => imageOf(jpeg),
    resizeAsync: async () => imageOf(jpeg),
    toEncodedImageDataAsync: async () => ({ buffer: Uint8Array.from(jpeg).buffer }),
  });

/** Hands every frame output one frame, which encodes to these bytes. */
export function sendFrame(jpeg: Uint8Array): void {
  listeners.forEach((onFrame) => onFrame(tracked({ jpeg })));
}

/** The part of react-native-vision-camera that streams frames. */
export const frameOutput = {
  useFrameOutput(output: { onFrame: OnFrame }) {
    const { onFrame } = output;
    useEffect(() => {
      listeners.add(onFrame);
      return () => void listeners.delete(onFrame);
    }, [onFrame]);
    return output;
  },
  HybridFrameConverter: { convertFrameToImage: ({ jpeg }: { jpeg: Uint8Array }) => imageOf(jpeg) },
};

import { useEffect } from 'react';
import { View } from 'react-native';

type Output = { onBarcodeScanned?: (codes: { rawValue: string }[]) => void };
type CameraProps = { isActive: boolean; outputs: Output[] };

const running = new Set<Output[]>();

/** Holds a QR code in front of every running camera. Throws when none is running. */
export function showQrCode(text: string): void {
  if (running.size === 0) throw new Error('No camera is running');
  [...running].flat().forEach((output) => output.onBarcodeScanned?.([{ rawValue: text }]));
}

function Camera({ isActive, outputs }: CameraProps) {
  useEffect(() => {
    if (isActive) running.add(outputs);
    return () => void running.delete(outputs);
  }, [isActive, outputs]);
  return <View testID="camera" />;
}

const devices = { back: { id: 'back', hasTorch: true }, front: { id: 'front', hasTorch: false } };

/** react-native-vision-camera, whose views and hooks are Nitro objects all the way down. */
export const visionCamera = {
  Camera,
  useCameraDevice: (position: keyof typeof devices) => devices[position],
};

/** react-native-vision-camera-barcode-scanner. */
export const barcodeScanner = { useBarcodeScannerOutput: (output: Output) => output };

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import { useDevice } from '../../hooks/camera/useDevice';
import type { QrCameraProps } from './qr-camera-props';

/** One array for good: a new one would rebuild the scanner on every render. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The back camera, reading QR codes while its screen is in view. */
export function QrCamera({ label, onCode, onFailed }: QrCameraProps): ReactNode {
  const device = useDevice('back', () => onFailed('unavailable'));
  const isActive = useCameraActive();
  const fail = () => onFailed('error');
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([code]) => {
      if (code?.rawValue) onCode(code.rawValue);
    },
    onError: fail,
  });

  if (!device) return null;
  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={label}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={[scanner]}
        // Android's default preview surface ignores rounded corners.
        implementationMode="compatible"
        onError={fail}
      />
    </View>
  );
}

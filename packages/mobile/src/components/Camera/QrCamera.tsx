import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import type { QrCameraProps } from './qr-camera-props';

/** One array for good: a new one would rebuild the scanner on every render. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The back camera, reading QR codes while its screen is in view. */
export function QrCamera({ label, onCode, onFailed }: QrCameraProps): ReactElement {
  const isActive = useCameraActive();
  const fail = () => onFailed('error');
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([code]) => {
      if (code?.rawValue) onCode(code.rawValue);
    },
    onError: fail,
  });

  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={label}>
      <Camera
        style={StyleSheet.absoluteFill}
        device="back"
        isActive={isActive}
        outputs={[scanner]}
        onError={fail}
      />
    </View>
  );
}

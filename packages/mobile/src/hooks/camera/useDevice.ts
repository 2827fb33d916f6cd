import { useEffect, useEffectEvent } from 'react';
import { useCameraDevice, type CameraDevice } from 'react-native-vision-camera';

/** A camera that isn't listed yet looks the same as one that doesn't exist. */
const DEVICE_WAIT_MS = 5000;

/** One of the phone's cameras. `onMissing` is called if it does not turn up. */
export function useDevice(
  position: 'front' | 'back',
  onMissing: () => void,
): CameraDevice | undefined {
  const device = useCameraDevice(position);
  const giveUp = useEffectEvent(onMissing);
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => giveUp(), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device]);
  return device;
}

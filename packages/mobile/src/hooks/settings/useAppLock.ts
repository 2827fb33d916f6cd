import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSetting } from './useSetting';

/** Long enough for the system's passcode screen or a share sheet, which also hide the app. */
const GRACE_MS = 30_000;

interface Lock {
  isLocked: boolean;
  /** In the app switcher, where the system shows a picture of the app. */
  isAway: boolean;
  unlock: () => void;
}

/** With the setting on, the app is locked when it starts and after half a minute out of sight. */
export function useAppLock(): Lock {
  const isOn = useSetting('biometricLock');
  const [isLocked, setLocked] = useState(isOn);
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    if (!isOn) return;
    let leftAt: number | null = null;
    const listening = AppState.addEventListener('change', (state) => {
      setAway(state !== 'active');
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      const awayMs = Date.now() - leftAt;
      if (awayMs < 0 || awayMs >= GRACE_MS) setLocked(true);
      leftAt = null;
    });
    return () => {
      listening.remove();
      setAway(false);
    };
  }, [isOn]);
  return { isLocked: isOn && isLocked, isAway, unlock: () => setLocked(false) };
}

import { useEffect, useEffectEvent, useState } from 'react';

import type { Picture } from '../../provider/documents/types';
import { createFaceAttempts, faceAttemptsSlot } from '../../provider/face/face-attempts';
import {
  advanceFaceCheck,
  type FaceCheckState,
  type FaceMatch,
} from '../../provider/face/face-check';
import { faceEngine } from '../../provider/face/face-engine';
import type { ChipPhoto } from '../../provider/face/types';
import { uptime } from '../../provider/face/uptime';
import { vault } from '../../provider/storage/device-vault';

interface FaceCheck {
  state: FaceCheckState;
  submitSelfie: (selfie: Picture) => void;
  retry: () => void;
}

const LOCK_POLL_MS = 15_000;

/** Leads from a chip's photo to a selfie that matches it. `onPassed` is called at most once. */
export function useFaceCheck(photo: ChipPhoto, onPassed: (match: FaceMatch) => void): FaceCheck {
  const [state, setState] = useState<FaceCheckState>({ stage: 'preparing' });
  const pass = useEffectEvent(onPassed);
  const advance = useEffectEvent(() => {
    const attempts = createFaceAttempts(vault.cell(faceAttemptsSlot), uptime);
    return advanceFaceCheck(state, { photo, engine: faceEngine, attempts });
  });

  useEffect(() => {
    if (state.stage === 'passed') pass(state.match);
    let isCurrent = true;
    const timer = setTimeout(
      () => void advance().then((next) => isCurrent && setState(next)),
      state.stage === 'locked' ? LOCK_POLL_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [state]);

  return {
    state,
    submitSelfie: (selfie) =>
      setState((now) => (now.stage === 'selfie' ? { ...now, stage: 'comparing', selfie } : now)),
    retry: () => setState({ stage: 'preparing' }),
  };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Picture } from '../../provider/documents/types';
import { faceEngine } from '../../provider/face/face-engine';
import {
  askedPose,
  observeFrame,
  startLiveness,
  type Liveness,
} from '../../provider/face/liveness';
import { haptics } from '../../provider/haptics/haptics';

/** How long one pose may take. */
const POSE_TIMEOUT_MS = 20_000;

export interface LivenessEvents {
  /** Every pose was done. The selfie is the last frame, looking ahead. */
  onLive: (selfie: Picture) => void;
  onTimeout: () => void;
}

interface LivenessRun {
  /** Null until a first frame has been examined, which may wait for a download. */
  liveness: Liveness | null;
  /** Takes one frame at a time. Rejects if faces can't be looked for. */
  examine: (frame: Picture) => Promise<void>;
}

/** One random challenge, run against camera frames. */
export function useLiveness({ onLive, onTimeout }: LivenessEvents): LivenessRun {
  const latest = useRef<Liveness | null>(null);
  const [seen, setSeen] = useState<{ liveness: Liveness; frame: Picture }>();
  const done = seen?.liveness.done;
  const selfie = seen && !askedPose(seen.liveness) ? seen.frame : undefined;
  const finish = useEffectEvent(onLive);
  const expire = useEffectEvent(onTimeout);

  useEffect(() => {
    if (selfie) finish(selfie);
    if (selfie || done === undefined) return;
    const timer = setTimeout(() => expire(), POSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [done, selfie]);

  async function examine(frame: Picture): Promise<void> {
    const [random = 0] = crypto.getRandomValues(new Uint32Array(1));
    const before = latest.current ?? startLiveness(random);
    if (!askedPose(before)) return;
    const liveness = observeFrame(before, await faceEngine.findFaces(frame), frame);
    latest.current = liveness;
    // With the head turned, the screen is out of sight.
    if (liveness.done > before.done) haptics('tap');
    setSeen({ liveness, frame });
  }

  return { liveness: seen?.liveness ?? null, examine };
}

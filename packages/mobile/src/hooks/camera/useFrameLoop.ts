import { useEffect, useEffectEvent } from 'react';

interface FrameLoop {
  isRunning: boolean;
  /** The pause between the end of one step and the start of the next. */
  pauseMs: number;
  step: () => void | Promise<void>;
  /** A step failed, and the loop has stopped. */
  onError: () => void;
}

/** Repeats a step on camera frames, one at a time, however long each takes. */
export function useFrameLoop({ isRunning, pauseMs, step, onError }: FrameLoop): void {
  const runStep = useEffectEvent(step);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    if (!isRunning) return;
    let isStopped = false;
    const next = async (): Promise<void> => {
      try {
        await runStep();
        if (!isStopped) timer = setTimeout(next, pauseMs);
      } catch {
        if (!isStopped) fail();
      }
    };
    let timer = setTimeout(next, 0);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isRunning, pauseMs]);
}

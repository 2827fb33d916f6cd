import { useRef, useState } from 'react';

import { showError } from '../../provider/feedback/toast';

/** Runs an action once at a time, so that a double tap is one tap, and shows its failure. */
export function useAction(action: () => unknown): { run: () => void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const result = action();
      if (result instanceof Promise) setBusy(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run: () => void run(), busy };
}

import { useRef, useState } from 'react';

import { startMrzScan, type MrzScanState } from '@identity-check/common/mrz';

import { haptics } from '../../provider/haptics/haptics';
import type { CapturedPage, PageFrame } from '../../provider/mrz/types';

/** Frames come several times a second, so the words wait this many before they fall back. */
const MISSES_BEFORE_SEARCHING = 8;

/** Gathers camera frames until they agree on an MRZ, then reports it once with its page. */
export function useMrzScan(onRead: (page: CapturedPage) => void): {
  state: MrzScanState;
  addFrame: (frame: PageFrame) => void;
} {
  const [scan] = useState(startMrzScan);
  const [state, setState] = useState<MrzScanState>({ status: 'searching' });
  const misses = useRef(0);
  const isRead = useRef(false);
  function addFrame({ text, picture }: PageFrame): void {
    if (isRead.current) return;
    const next = scan(text);
    misses.current = next.status === 'searching' ? misses.current + 1 : 0;
    if (misses.current === 0 || misses.current === MISSES_BEFORE_SEARCHING) setState(next);
    if (next.status !== 'read') return;
    isRead.current = true;
    haptics('success');
    onRead({ mrz: next.text, photo: picture() });
  }
  return { state, addFrame };
}

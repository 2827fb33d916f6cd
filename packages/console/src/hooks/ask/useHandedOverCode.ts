import { useEffect, useEffectEvent } from 'react';

import { takeHandedOver } from '../../provider/ask/hand-over';
import { readScannedCode, type ScannedCode } from '../../provider/scanner/scanned-code';

/** Reports the code that staff scanned with this phone's own camera, if that led here. */
export function useHandedOverCode(onCode: (code: ScannedCode) => void): void {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const code = readScannedCode(takeHandedOver() ?? '');
    if (code) report(code);
  }, []);
}

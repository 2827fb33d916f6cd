import { useEffect, useEffectEvent } from 'react';

import { createHandheldReader } from '../../provider/scanner/handheld';
import type { ScannedCode } from '../../provider/scanner/scanned-code';

/** Reports each code that a handheld scanner types, wherever the focus is. */
export function useHandheldScanner(onCode: (code: ScannedCode) => void): void {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const read = createHandheldReader();
    const onKeyDown = (event: KeyboardEvent) => {
      // Autofill sends key events that have no key.
      const code = event.key ? read(event) : null;
      if (!code) return;
      event.preventDefault();
      event.stopPropagation();
      report(code);
    };
    addEventListener('keydown', onKeyDown, true);
    return () => removeEventListener('keydown', onKeyDown, true);
  }, []);
}

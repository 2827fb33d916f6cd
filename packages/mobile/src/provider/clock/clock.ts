import { createServerClock, localDay } from '@identity-check/common';

import { changeSettings } from '../settings/settings';

/** The phone's clock, corrected by the last known offset from the server's. */
export const clock = createServerClock((clockOffsetMs) => {
  // If this write fails, the offset still holds for this run, and the next reply measures it again.
  changeSettings({ clockOffsetMs }).catch(() => undefined);
});

/** Today's date, `YYYY-MM-DD`, where the phone is. */
export const today = (): string => localDay(clock.now());

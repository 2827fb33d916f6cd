import type { ChipRadio } from './types';

/** No browser can exchange commands with a chip, so the Verified level is hidden there. */
export const chipRadio: ChipRadio = {
  isSupported: () => Promise.resolve(false),
  isEnabled: () => Promise.resolve(false),
  openSettings: () => Promise.resolve(),
  connect: () => Promise.reject(new Error('A browser has no NFC reader.')),
  showProgress: () => undefined,
  disconnect: () => Promise.resolve(),
};

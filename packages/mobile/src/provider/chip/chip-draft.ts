import { type MrzReading, readMrz } from '@identity-check/common/mrz';

import type { DocumentDraft, Picture } from '../documents/types';
import type { FaceMatch } from '../face/face-check';

function valuesOf({ expiry, ...values }: MrzReading): MrzReading & { expiry: string } {
  if (expiry === null) throw new Error('A document with no expiry in its strip has no chip.');
  return { ...values, expiry };
}

/** A document whose chip and face both passed. `holder` is the chip's, not the printed strip's. */
export function verifiedDraft(
  holder: MrzReading,
  photo: Picture | null,
  { score, selfie }: FaceMatch,
): DocumentDraft {
  const values = valuesOf(holder);
  return { ...values, level: 'verified', chipAuthResult: 'valid', faceScore: score, photo, selfie };
}

/** A document whose chip failed its check, and which can't send. It keeps nothing from the chip. */
export function invalidDraft(mrz: string, photo: Picture | null): DocumentDraft {
  const values = valuesOf(readMrz(mrz));
  return {
    ...values,
    level: 'quick',
    chipAuthResult: 'invalid',
    faceScore: null,
    photo,
    selfie: null,
  };
}

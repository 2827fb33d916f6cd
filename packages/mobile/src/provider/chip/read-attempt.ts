import type { ChipFailure, ChipFiles } from '@identity-check/common/chip';
import { mrzAccessKey } from '@identity-check/common/mrz';

import type { ChipRadio, ChipRequest } from './types';

export const READ_TIMEOUT_MS = 30_000;

export type ReadFailure = ChipFailure | 'timeout' | 'radio_off';

export type ReadOutcome =
  | { stage: 'read'; files: ChipFiles }
  | { stage: 'failed'; failure: ReadFailure }
  | { stage: 'cancelled' };

interface Attempt {
  radio: ChipRadio;
  request: ChipRequest;
  /** Cancels the attempt. */
  signal: AbortSignal;
  /** First called, with 0, when the chip is found. */
  onProgress: (fraction: number) => void;
}

const CANCELLED: ReadOutcome = { stage: 'cancelled' };
const failed = (failure: ReadFailure): ReadOutcome => ({ stage: 'failed', failure });

/**
 * Waits for a chip and reads it, within 30 seconds in all. The radio is free again by the time
 * this settles. It rejects only where the app itself failed, such as to load its chip code.
 */
export async function attemptRead(attempt: Attempt): Promise<ReadOutcome> {
  const { radio, request, signal, onProgress } = attempt;
  if (!(await radio.isEnabled())) return failed('radio_off');
  const { ChipError, readChip } = await import('@identity-check/common/chip');
  const accessKey = mrzAccessKey(request.mrz);
  if (signal.aborted) return CANCELLED;

  let isOver = false;
  const report = (fraction: number): void => {
    if (!isOver) onProgress(fraction);
  };
  const read = async (): Promise<ReadOutcome> => {
    try {
      const transceive = await radio.connect(request);
      if (!transceive || isOver) return CANCELLED;
      report(0);
      return {
        stage: 'read',
        files: await readChip(transceive, accessKey, { onProgress: report }),
      };
    } catch (error) {
      return failed(error instanceof ChipError ? error.failure : 'lost');
    }
  };

  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<ReadOutcome>((resolve) => {
    timer = setTimeout(() => resolve(failed('timeout')), READ_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(CANCELLED));
  });
  const outcome = await Promise.race([read(), interruption]);
  isOver = true;
  clearTimeout(timer);
  await radio.disconnect();
  return outcome;
}

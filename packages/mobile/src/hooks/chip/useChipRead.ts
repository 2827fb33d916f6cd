import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChipFiles, ChipVerdict } from '@identity-check/common/chip';
import { readMrz } from '@identity-check/common/mrz';

import { checkChip } from '../../provider/chip/check-chip';
import { chipRadio } from '../../provider/chip/chip-radio';
import { attemptRead, type ReadFailure } from '../../provider/chip/read-attempt';
import { haptics } from '../../provider/haptics/haptics';

export type UncheckedState =
  | { stage: 'ready' | 'waiting' | 'checking' }
  | { stage: 'reading'; percent: number }
  | { stage: 'failed'; failure: ReadFailure }
  /** The app or the network failed. With `files`, the chip need not be read again. */
  | { stage: 'error'; error: unknown; files?: ChipFiles };

type ChipState = UncheckedState | { stage: 'checked'; verdict: ChipVerdict };

export interface ChipRead {
  state: ChipState;
  /** Starts, or takes up again what failed. */
  start: () => void;
  cancel: () => void;
  openSettings: () => Promise<void>;
}

const PERCENT_STEP = 5;

/** Reads and authenticates the chip of the document with this strip. Unmounting frees the radio. */
export function useChipRead(mrz: string): ChipRead {
  const { t } = useTranslation();
  const [state, setState] = useState<ChipState>({ stage: 'ready' });
  const running = useRef<AbortController>(null);
  const misses = useRef(0);
  useEffect(() => () => running.current?.abort(), []);

  async function read(signal: AbortSignal): Promise<ChipFiles | undefined> {
    setState({ stage: 'waiting' });
    // The French card needs PACE polling. Any card that was not seen gets the other way next.
    const { kind, issuingCountry } = readMrz(mrz);
    const pacePolling =
      kind === 'id_card' && (issuingCountry === 'FRA') === (misses.current % 2 === 0);
    let shown: number | undefined;
    const outcome = await attemptRead({
      radio: chipRadio,
      request: { mrz, prompt: t('chip.waiting'), pacePolling },
      signal,
      onProgress(fraction) {
        const percent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
        if (percent === shown) return;
        shown = percent;
        chipRadio.showProgress(t('chip.reading', { percent }));
        setState({ stage: 'reading', percent });
      },
    });
    if (shown === undefined) misses.current += 1;
    if (outcome.stage !== 'cancelled') haptics(outcome.stage === 'read' ? 'success' : 'error');
    if (outcome.stage === 'read') return outcome.files;
    setState(outcome.stage === 'failed' ? outcome : { stage: 'ready' });
    return undefined;
  }

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    let files = state.stage === 'error' ? state.files : undefined;
    try {
      files ??= await read(running.current.signal);
      if (files) {
        setState({ stage: 'checking' });
        setState({ stage: 'checked', verdict: await checkChip(files) });
      }
    } catch (error) {
      setState({ stage: 'error', error, files });
    }
    running.current = null;
  }

  return {
    state,
    start: () => void run(),
    cancel: () => running.current?.abort(),
    openSettings: () => chipRadio.openSettings(),
  };
}

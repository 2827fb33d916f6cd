import { isFinal, type AskState } from '@identity-check/common';

const PENDING_POLL_MS = 2000;
const ANSWERED_POLL_MS = 10_000;

export const isPending = ({ state }: AskState): boolean => state === 'waiting' || state === 'seen';

/** How often to ask again, in case no push comes: false once nothing can change. */
export function pollInterval(ask: AskState | undefined): number | false {
  if (ask && isPending(ask)) return PENDING_POLL_MS;
  return ask?.share && !isFinal(ask.share.status) ? ANSWERED_POLL_MS : false;
}

import type { AskState, AskTerms } from '@identity-check/common';

import type { AskRow } from '../database/tables';
import type { Bus } from '../events/bus';
import { guestAudience } from '../events/sockets';

export const OPEN_STATES: readonly AskRow['state'][] = ['waiting', 'seen'];

export const termsOf = (ask: AskRow): AskTerms => JSON.parse(ask.terms) as AskTerms;

export const stateOf = (ask: AskRow, now: number): AskState['state'] =>
  OPEN_STATES.includes(ask.state) && ask.expires_at <= now ? 'expired' : ask.state;

/** The audience of whoever made an ask. */
export const askerOf = (ask: Pick<AskRow, 'id' | 'business_id'>): string =>
  ask.business_id ?? guestAudience(ask.id);

export const announceAsk = (bus: Bus, ask: AskRow): Promise<void> =>
  bus.publish([ask.user_id, askerOf(ask)], { type: 'ask', id: ask.id });

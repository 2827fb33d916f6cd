import type { Desk } from '@identity-check/common';
import { createContext, use } from 'react';

import type { Inbox } from '../../provider/inbox/inbox';
import type { DeskKey } from '../../provider/key/desk-key';

/** A signed-in desk that holds a key. */
export interface OpenDesk extends Desk {
  key: DeskKey;
  inbox: Inbox;
}

export const DeskContext = createContext<OpenDesk | null>(null);

/** Throws outside the pages of an open desk. */
export function useDesk(): OpenDesk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('No desk is open.');
  return desk;
}

export type Standing = 'open' | 'key_differs' | 'suspended' | 'unverified';

/** Whether this desk can ask travellers for anything, or why not. */
export function useStanding(): Standing {
  const { business, key } = useDesk();
  if (key.publicKey !== business.publicKey) return 'key_differs';
  if (business.suspended) return 'suspended';
  return business.verified ? 'open' : 'unverified';
}

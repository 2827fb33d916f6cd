import { createContext, use } from 'react';

import type { Account } from '../../provider/account/account';
import type { Slot } from '../../provider/storage/cell';
import { useCell } from '../storage/useCell';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account. Throws outside the signed-in screens. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('No account is signed in.');
  return account;
}

/** The account's value in a slot. Change it with `useAccount().cell(slot).update`. */
export const useSlot = <T>(slot: Slot<T>): T => useCell(useAccount().cell(slot));

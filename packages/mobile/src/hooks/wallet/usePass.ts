import { useState } from 'react';

import { writePassBarcode } from '@identity-check/common';

import { passSecretSlot } from '../../provider/asks/pass-secret';
import { nextPassSecretSlot, replacePass, signedPass } from '../../provider/wallet/pass';
import type { WalletKind, WalletOutcome } from '../../provider/wallet/types';
import { wallet } from '../../provider/wallet/wallet';
import { useAccount, useSlot } from '../account/useAccount';

interface Pass {
  /** Null while there is no pass that is known to work. */
  barcode: string | null;
  /** A replacement was begun, and the server has not confirmed it. */
  isUnfinished: boolean;
  /** What became of the last `add`. */
  outcome: WalletOutcome | null;
  kinds: readonly WalletKind[];
  add: (kind: WalletKind) => Promise<void>;
  replace: () => Promise<unknown>;
}

export function usePass(): Pass {
  const account = useAccount();
  const secret = useSlot(passSecretSlot);
  const next = useSlot(nextPassSecretSlot);
  const [outcome, setOutcome] = useState<WalletOutcome | null>(null);
  return {
    barcode: secret !== null && next === null ? writePassBarcode(secret) : null,
    isUnfinished: secret !== null && next !== null,
    outcome,
    kinds: wallet.kinds,
    async add(kind) {
      setOutcome(null);
      setOutcome(await wallet.add(kind, await signedPass(account, kind)));
    },
    replace() {
      setOutcome(null);
      return replacePass(account);
    },
  };
}

import { useEffect, useState } from 'react';

import { openAccount, type Account } from '../../provider/account/account';
import { sessionCell } from '../../provider/account/session';

type Opening = { account: Account | null } | { error: unknown };

/** Follows the stored session: its account, none, or why storage failed. Null until first known. */
export function useOpenAccount(): { opening: Opening | null; retry: () => void } {
  const [opening, setOpening] = useState<Opening | null>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let turn = 0;
    let opened: Account | null = null;
    const close = () => {
      turn += 1;
      opened?.queue.stop().catch(() => undefined);
    };
    const open = async () => {
      close();
      const mine = turn;
      try {
        const session = await sessionCell.load();
        const account = session && (await openAccount(session));
        if (mine !== turn) return;
        opened = account;
        setOpening({ account });
      } catch (error) {
        if (mine === turn) setOpening({ error });
      }
    };
    const unsubscribe = sessionCell.subscribe(() => void open());
    void open();
    return () => {
      unsubscribe();
      close();
    };
  }, [attempt]);
  return { opening, retry: () => setAttempt(attempt + 1) };
}

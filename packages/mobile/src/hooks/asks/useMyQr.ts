import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  liveCode,
  myQrSlot,
  usableTokens,
  withNewCode,
  type ShownCode,
} from '../../provider/asks/my-qr-codes';
import { clock } from '../../provider/clock/clock';
import { showError } from '../../provider/feedback/toast';
import { useAccount, useSlot } from '../account/useAccount';
import { useNow } from '../platform/useNow';

interface MyQr {
  code: ShownCode | null;
  hasTokens: boolean;
  next(): Promise<void>;
  restock(): Promise<void>;
}

/** The code to show. While its screen is in view, a used or old one gives way to a new one. */
export function useMyQr(): MyQr {
  const cell = useAccount().cell(myQrSlot);
  const codes = useSlot(myQrSlot);
  const queries = useQueryClient();
  const now = useNow(1000);
  const code = liveCode(codes, now);
  const hasTokens = usableTokens(codes, now).length > 0;
  const needsCode = useIsFocused() && !code && hasTokens;

  useEffect(() => {
    if (!needsCode) return;
    cell
      .update((old) => (liveCode(old, clock.now()) ? old : withNewCode(old, clock.now())))
      .catch(showError);
  }, [needsCode, cell]);

  const token = code?.token;
  useEffect(() => void queries.invalidateQueries({ queryKey: ['tokens'] }), [token, queries]);

  return {
    code,
    hasTokens,
    next: async () => void (await cell.update((old) => withNewCode(old, clock.now()))),
    restock: () => queries.invalidateQueries({ queryKey: ['tokens'] }),
  };
}

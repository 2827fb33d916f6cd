import {
  ASK_LIFE_MS,
  myQrAskKey,
  passAskKey,
  signAsk,
  toInstant,
  type AskTerms,
} from '@identity-check/common';

import { clock } from '../api/connection';
import type { ScannedCode } from '../scanner/scanned-code';

export interface SignedAsk {
  terms: AskTerms;
  mac: string;
  token: string;
  codeExpiresAt?: string;
}

/** A request to the holder of `code`, authenticated with its secret, which stays in this page. */
export async function signedAsk(
  code: ScannedCode,
  wanted: Omit<AskTerms, 'id' | 'via' | 'expiresAt'>,
): Promise<SignedAsk> {
  const key = await (code.via === 'pass' ? passAskKey(code.secret) : myQrAskKey(code));
  const expiresAt = toInstant(clock.now() + ASK_LIFE_MS);
  const terms = { ...wanted, id: crypto.randomUUID(), via: code.via, expiresAt };
  return {
    terms,
    mac: await signAsk(key, terms),
    token: key.token,
    codeExpiresAt: code.via === 'my_qr' ? code.expiresAt : undefined,
  };
}

import {
  myQrAskKey,
  passAskKey,
  UNLISTED_RETENTION_DAYS,
  verifyAsk,
  type DeclineReason,
  type PendingAsk,
} from '@identity-check/common';

import { hasExpired, verifiedBy, type ConsentRequest } from '../send/consent';
import { listingProblem } from '../send/directory-check';
import type { Cell } from '../storage/cell';
import type { MyQrCodes } from './my-qr-codes';

export interface AskSecrets {
  codes: Cell<MyQrCodes>;
  passSecret: Cell<string | null>;
}

type Verdict = 'authentic' | DeclineReason;

async function checkMyQr({ terms, mac }: PendingAsk, cell: Cell<MyQrCodes>, now: number) {
  for (const code of (await cell.refresh()).shown) {
    if (!(await verifyAsk(await myQrAskKey(code), terms, mac))) continue;
    if (code.askId === terms.id) return 'authentic';
    if (code.askId !== null || hasExpired(code, now)) return 'code_expired';
    await cell.update((codes) => ({
      ...codes,
      shown: codes.shown.map((old) =>
        old.token === code.token ? { ...old, askId: terms.id } : old,
      ),
    }));
    return 'authentic';
  }
  return 'not_authentic';
}

async function checkPass({ terms, mac }: PendingAsk, cell: Cell<string | null>): Promise<Verdict> {
  const secret = await cell.refresh();
  return secret && (await verifyAsk(await passAskKey(secret), terms, mac))
    ? 'authentic'
    : 'not_authentic';
}

function requestOf({ terms, business }: PendingAsk): ConsentRequest | null {
  const { id, via, businessId, ...rest } = terms;
  const request = { ...rest, requestId: id, businessId: businessId ?? id };
  if (businessId === null) {
    const allowed = via === 'my_qr' && terms.retentionDays === UNLISTED_RETENTION_DAYS;
    return allowed ? { ...request, trust: 'unlisted' } : null;
  }
  if (business?.id !== businessId || listingProblem(business, terms)) return null;
  return { ...request, ...verifiedBy(business) };
}

/**
 * What to show on Consent for an ask, or why to decline it unseen. An ask passes only if whoever
 * scanned this phone's code made exactly these terms, and a My QR code passes one ask, in time.
 */
export async function vetAsk(
  ask: PendingAsk,
  secrets: AskSecrets,
  now: number,
): Promise<ConsentRequest | DeclineReason> {
  const verdict: Verdict =
    ask.terms.via === 'pass'
      ? await checkPass(ask, secrets.passSecret)
      : await checkMyQr(ask, secrets.codes, now);
  if (verdict !== 'authentic') return verdict;
  if (hasExpired(ask.terms, now)) return 'code_expired';
  return requestOf(ask) ?? 'not_authentic';
}

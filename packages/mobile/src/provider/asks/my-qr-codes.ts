import * as z from 'zod';

import {
  DAY_MS,
  MY_QR_LIFE_MS,
  MY_QR_TOKENS,
  newSecret,
  routes,
  toInstant,
  type Api,
} from '@identity-check/common';

import { defineSlot, type Cell } from '../storage/cell';

const codesSchema = z.object({
  /** Fetched ahead, so that My QR shows offline. */
  tokens: z.array(z.object({ token: z.string(), expiresAt: z.string() })),
  /** Newest first. Kept for a day, to tell a late ask from a forged one. */
  shown: z.array(
    z.object({
      token: z.string(),
      secret: z.string(),
      expiresAt: z.string(),
      /** The one ask that this code has let through. */
      askId: z.string().nullable(),
    }),
  ),
});
export type MyQrCodes = z.infer<typeof codesSchema>;
export type ShownCode = MyQrCodes['shown'][number];

export const myQrSlot = defineSlot('my-qr', codesSchema, { tokens: [], shown: [] });

/** A token must outlast the code that it goes into. */
export const usableTokens = ({ tokens }: MyQrCodes, now: number): MyQrCodes['tokens'] =>
  tokens.filter(({ expiresAt }) => Date.parse(expiresAt) > now + MY_QR_LIFE_MS);

/** The code that is on show at `now`, if it is neither used nor five minutes old. */
export function liveCode({ shown: [code] }: MyQrCodes, now: number): ShownCode | null {
  const leftMs = code ? Date.parse(code.expiresAt) - now : 0;
  return code && code.askId === null && leftMs > 0 ? code : null;
}

/** Spends a token on a new code, whose five minutes start now. With no token, nothing changes. */
export function withNewCode(codes: MyQrCodes, now: number): MyQrCodes {
  const [next, ...tokens] = usableTokens(codes, now);
  if (!next) return codes;
  const expiresAt = toInstant(now + MY_QR_LIFE_MS);
  const recent = codes.shown.filter((code) => Date.parse(code.expiresAt) > now - DAY_MS);
  return {
    tokens,
    shown: [{ token: next.token, secret: newSecret(), expiresAt, askId: null }, ...recent],
  };
}

/** Fetches five tokens, unless the phone holds five that will still be good in a week. */
export async function topUpTokens(api: Api, cell: Cell<MyQrCodes>, now: number): Promise<void> {
  if (usableTokens(await cell.refresh(), now + 7 * DAY_MS).length >= MY_QR_TOKENS) return;
  const { tokens } = await api(routes.getTokens);
  await cell.update((codes) => ({ ...codes, tokens }));
}

import { readLink, tokenSchema, writeLink } from '@identity-check/common';
import * as z from 'zod';

export const INVITATION_HASH = '#join=';

export const writeInvitationLink = (token: string): string =>
  writeLink(`${location.origin}/console/`, 'join', { t: token });

/** The invitation's token, or null if the link was cut short. */
export function readInvitationLink(text: string): string | null {
  try {
    return readLink(text, 'join', z.object({ t: tokenSchema })).t;
  } catch {
    return null;
  }
}

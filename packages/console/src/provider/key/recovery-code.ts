import { randomBytes } from '@identity-check/common';
import { asciiDigits } from '@identity-check/common/typing';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 140 random bits. */
export const RECOVERY_CODE_LENGTH = 28;

/** A new code, in the form that `readRecoveryCode` gives. */
export const newRecoveryCode = (): string =>
  Array.from(randomBytes(RECOVERY_CODE_LENGTH), (byte) => ALPHABET[byte % 32]).join('');

/** The code in fours, to be written down. */
export const groupsOf = (code: string): string[] => code.match(/.{4}/g) ?? [];

/** A code as typed, in any case, with any separators, and with O for 0 or I and L for 1. */
export const readRecoveryCode = (typed: string): string =>
  asciiDigits(typed.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

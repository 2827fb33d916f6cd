import { hash, randomBytes } from 'node:crypto';

/** 192 random bits, as base64url. */
export const newToken = (): string => randomBytes(24).toString('base64url');

/** What is stored in place of a token. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Tells a repeated upload from a different one. */
export const digestOf = (values: unknown[]): string => hashToken(JSON.stringify(values));

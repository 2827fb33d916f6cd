export type WalletKind = 'apple' | 'google';

export type WalletOutcome =
  | { state: 'added' | 'downloaded' | 'unavailable' }
  /** The traveller finishes on the wallet's own site. */
  | { state: 'link'; url: string };

export interface Wallet {
  /** The wallets that this platform can hand a pass to. */
  kinds: readonly WalletKind[];
  /** Hands over a base64 `.pkpass` or Google's save token. Rejects with `cancelled` on a refusal. */
  add(kind: WalletKind, pass: string): Promise<WalletOutcome>;
}

export const PKPASS_TYPE = 'application/vnd.apple.pkpass';

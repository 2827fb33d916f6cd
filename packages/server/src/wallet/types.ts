import type { KeyObject } from 'node:crypto';

/** The operator's Pass Type ID certificate, its key and Apple's intermediate, as PEM. */
export interface AppleSigner {
  passTypeIdentifier: string;
  teamIdentifier: string;
  certificates: { signerCert: string; signerKey: string; wwdr: string };
}

/** The operator's Google Wallet issuer, and the service account that may sign for it. */
export interface GoogleSigner {
  issuerId: string;
  email: string;
  key: KeyObject;
}

/** Null for a wallet that the operator has not set up. */
export interface WalletSettings {
  apple: AppleSigner | null;
  google: GoogleSigner | null;
}

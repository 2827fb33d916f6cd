import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import type { AppleSigner, GoogleSigner, WalletSettings } from './types';

const optional = (description: string) => z.string().optional().describe(description);

/** The wallets' settings, by the names of their variables. */
export const walletSettings = {
  APPLE_PASS_CERT: optional('Path of the Pass Type ID certificate, as PEM.'),
  APPLE_PASS_KEY: optional("Path of that certificate's private key, as PEM."),
  APPLE_PASS_KEY_PASSPHRASE: optional("The key's passphrase, if it has one."),
  APPLE_WWDR_CERT: optional("Path of Apple's WWDR intermediate certificate."),
  GOOGLE_WALLET_ISSUER_ID: optional("The Google Wallet issuer's number."),
  GOOGLE_WALLET_KEY: optional("Path of the service account's JSON key."),
};

type Name = keyof typeof walletSettings;
type Variables = Partial<Record<Name, string>>;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Whether all of `names` are set. Throws if only some are. */
function areSet(variables: Variables, names: Name[]): boolean {
  const missing = names.filter((name) => !variables[name]);
  if (missing.length === 0 || missing.length === names.length) return missing.length === 0;
  throw new Error(`${names.join(', ')} go together. Not set: ${missing.join(', ')}.`);
}

function fromFile<T>(
  variables: Variables,
  name: Name,
  what: string,
  parse: (file: Buffer) => T,
): T {
  try {
    return parse(readFileSync(variables[name] ?? ''));
  } catch {
    // The parser's own message could quote a key.
    throw new Error(`${name}: ${variables[name]} can't be read as ${what}.`);
  }
}

function readApple(variables: Variables): AppleSigner | null {
  if (!areSet(variables, ['APPLE_PASS_CERT', 'APPLE_PASS_KEY', 'APPLE_WWDR_CERT'])) return null;
  const certificate = (name: Name) =>
    fromFile(variables, name, 'a certificate', (file) => new X509Certificate(file));
  const [signer, wwdr] = [certificate('APPLE_PASS_CERT'), certificate('APPLE_WWDR_CERT')];
  const key = fromFile(variables, 'APPLE_PASS_KEY', 'a private key with this passphrase', (file) =>
    createPrivateKey({ key: file, passphrase: variables.APPLE_PASS_KEY_PASSPHRASE }),
  );
  const subject = (field: string) => new RegExp(`^${field}=(.+)$`, 'm').exec(signer.subject)?.[1];
  const [passTypeIdentifier, teamIdentifier] = [subject('UID'), subject('OU')];
  if (!passTypeIdentifier || !teamIdentifier) {
    throw new Error('APPLE_PASS_CERT is not a Pass Type ID certificate.');
  }
  if (!signer.checkPrivateKey(key)) throw new Error("APPLE_PASS_KEY is not APPLE_PASS_CERT's key.");
  if (!signer.verify(wwdr.publicKey))
    throw new Error('APPLE_WWDR_CERT did not issue APPLE_PASS_CERT.');
  const signerKey = key.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    passTypeIdentifier,
    teamIdentifier,
    certificates: { signerCert: signer.toString(), signerKey, wwdr: wwdr.toString() },
  };
}

function readGoogle(variables: Variables): GoogleSigner | null {
  if (!areSet(variables, ['GOOGLE_WALLET_ISSUER_ID', 'GOOGLE_WALLET_KEY'])) return null;
  const issuerId = variables.GOOGLE_WALLET_ISSUER_ID ?? '';
  if (!/^\d+$/.test(issuerId)) throw new Error('GOOGLE_WALLET_ISSUER_ID must be a number.');
  return fromFile(variables, 'GOOGLE_WALLET_KEY', "a service account's JSON key", (file) => {
    const account = serviceAccountSchema.parse(JSON.parse(file.toString()));
    return { issuerId, email: account.client_email, key: createPrivateKey(account.private_key) };
  });
}

/** Loads the files that the variables name. Throws, naming the variable, on a missing or wrong one. */
export const readWalletSettings = (variables: Variables): WalletSettings => ({
  apple: readApple(variables),
  google: readGoogle(variables),
});

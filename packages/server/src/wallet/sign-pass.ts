import {
  ApiError,
  deriveBytes,
  fromBase64Url,
  toBase64Url,
  writePassBarcode,
} from '@identity-check/common';
import { SignJWT } from 'jose';
import { PKPass } from 'passkit-generator';

import { PASS_ICON } from './icon';
import type { AppleSigner, GoogleSigner, WalletSettings } from './types';

/** A pass's only words, so that it reads the same in every language. */
const PRODUCT = 'Identity Check';

interface Pass {
  serial: string;
  barcode: string;
}

function applePass(
  { certificates, ...identifiers }: AppleSigner,
  { serial, barcode }: Pass,
): string {
  const pass = new PKPass({ 'icon.png': PASS_ICON, 'logo.png': PASS_ICON }, certificates, {
    ...identifiers,
    formatVersion: 1,
    serialNumber: serial,
    organizationName: PRODUCT,
    description: PRODUCT,
    logoText: PRODUCT,
    backgroundColor: 'rgb(79, 70, 229)',
    foregroundColor: 'rgb(255, 255, 255)',
    sharingProhibited: true,
  });
  pass.type = 'generic';
  pass.setBarcodes({
    format: 'PKBarcodeFormatQR',
    message: barcode,
    messageEncoding: 'iso-8859-1',
  });
  return pass.getAsBuffer().toString('base64');
}

function googlePass(
  signer: GoogleSigner,
  { serial, barcode }: Pass,
  origin: string,
): Promise<string> {
  const classId = `${signer.issuerId}.identity-check`;
  const title = { defaultValue: { language: 'en', value: PRODUCT } };
  const pass = {
    id: `${signer.issuerId}.${serial}`,
    classId,
    state: 'ACTIVE',
    cardTitle: title,
    header: title,
    hexBackgroundColor: '#4f46e5',
    barcode: { type: 'QR_CODE', value: barcode },
  };
  const payload = { genericClasses: [{ id: classId }], genericObjects: [pass] };
  return new SignJWT({ typ: 'savetowallet', origins: [origin], payload })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(signer.email)
    .setAudience('google')
    .setIssuedAt()
    .sign(signer.key);
}

/**
 * The pass for a secret, as a base64 `.pkpass` or as Google's save token. Keeps and logs nothing.
 * Rejects with `not_configured` for a wallet that the operator has not set up.
 */
export async function signPass(
  { apple, google }: WalletSettings,
  { secret, wallet, origin }: { secret: string; wallet: keyof WalletSettings; origin: string },
): Promise<string> {
  const serial = await deriveBytes(fromBase64Url(secret), 'identity-check/pass/serial/1');
  const pass = { serial: toBase64Url(serial.slice(0, 16)), barcode: writePassBarcode(secret) };
  if (wallet === 'apple' && apple) return applePass(apple, pass);
  if (wallet === 'google' && google) return googlePass(google, pass, origin);
  throw new ApiError('not_configured', `The operator has not set up the ${wallet} wallet.`);
}

import { readMyQrLink, readPassBarcode, type MyQrCode } from '@identity-check/common';

export type ScannedCode = ({ via: 'my_qr' } & MyQrCode) | { via: 'pass'; secret: string };

/** A traveller's My QR link or wallet pass, or null for any other text. */
export function readScannedCode(text: string): ScannedCode | null {
  try {
    return text.includes('#')
      ? { via: 'my_qr', ...readMyQrLink(text) }
      : { via: 'pass', secret: readPassBarcode(text) };
  } catch {
    return null;
  }
}

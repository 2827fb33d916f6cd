import base64 from 'base-64';

/** Bytes that WebCrypto accepts: never a view on shared memory. */
export type Bytes = Uint8Array<ArrayBuffer>;

export const toBase64 = (bytes: Uint8Array): string =>
  base64.encode(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/** Throws on text that is not base64. */
export function fromBase64(text: string): Bytes {
  const binary = base64.decode(text);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

export const toBase64Url = (bytes: Uint8Array): string =>
  toBase64(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');

/** Throws on text that is not base64url. */
export const fromBase64Url = (text: string): Bytes =>
  fromBase64(text.replace(/-/g, '+').replace(/_/g, '/'));

export const toUtf8 = (text: string): Bytes => new TextEncoder().encode(text);

export const fromUtf8 = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export function concatBytes(...parts: Uint8Array[]): Bytes {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** What a native module rejects with: an error that carries a `code`. */
export function nativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

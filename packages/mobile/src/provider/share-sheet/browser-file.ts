import { fromBase64, MINUTE_MS } from '@identity-check/common';

import type { OutgoingFile } from './types';

export const toBrowserFile = ({ name, type, base64 }: OutgoingFile): File =>
  new File([fromBase64(base64)], name, { type });

/** Has the browser save a file. */
export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

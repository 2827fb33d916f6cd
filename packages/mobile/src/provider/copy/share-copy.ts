import type { Picture } from '../documents/types';
import { shareSheet } from '../share-sheet/share-sheet';
import type { Cell } from '../storage/cell';
import type { WatermarkCopy } from './copies';
import { copyRenderer } from './copy-renderer';

/** A copy that has been rendered and not yet shared. It lives in memory only. */
export interface MadeCopy {
  record: WatermarkCopy;
  picture: Picture;
  watermark: string;
}

export type CopyFormat = 'pdf' | 'image';

/** Offers the copy to the share sheet. Resolves to whether it went, and then records it as used. */
export async function shareCopy(
  { record, picture }: MadeCopy,
  format: CopyFormat,
  copies: Cell<WatermarkCopy[]>,
): Promise<boolean> {
  const went = await shareSheet.shareFile(
    format === 'pdf'
      ? { name: 'copy.pdf', type: 'application/pdf', base64: await copyRenderer.toPdf(picture) }
      : { name: 'copy.jpg', type: 'image/jpeg', base64: picture.base64 },
  );
  if (went) await copies.update((earlier) => [{ ...record, used: true }, ...earlier]);
  return went;
}

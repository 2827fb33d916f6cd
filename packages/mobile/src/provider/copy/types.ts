import type { Picture } from '../documents/types';
import type { CopyLayout } from './layout';

/** The preview on screen, which a phone flattens. It gives a base64 PNG, or nothing if it fails. */
export interface Drawing {
  toDataURL(done: (png?: string) => void): void;
}

export interface CopyRenderer {
  /** A new JPEG with masks and watermark in its pixels: no layer, thumbnail or camera metadata. */
  flatten(picture: Picture, layout: CopyLayout, drawing: Drawing): Promise<Picture>;
  /** An A4 page that holds only this picture, as base64. */
  toPdf(picture: Picture): Promise<string>;
}

/** In points. */
export const PAGE = { width: 595, height: 842, margin: 48 };

export const pictureUri = ({ base64 }: Picture): string => `data:image/jpeg;base64,${base64}`;

import type { Picture } from '../documents/types';

/** What one camera frame showed of a document. */
export interface PageFrame {
  /** The lines that were recognised, from the top. */
  text: string;
  /** The frame cut to the document's page. Must be asked for at once. */
  picture: () => Picture;
}

/** An MRZ that `readMrz` accepts, with the page that it is on unless it was typed. */
export interface CapturedPage {
  mrz: string;
  photo: Picture | null;
}

/** The longest side of a stored page, in pixels. */
export const PAGE_SIDE = 1440;

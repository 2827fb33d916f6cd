import { download, toBrowserFile } from './browser-file';
import type { ShareSheet } from './types';

/** Many desktop browsers have no sheet, and the others refuse some kinds of file. */
async function openSheet(data: ShareData): Promise<'shared' | 'closed' | 'no_sheet'> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'closed' : 'no_sheet';
  }
}

export const shareSheet: ShareSheet = {
  async shareFile(outgoing) {
    const file = toBrowserFile(outgoing);
    const outcome = await openSheet({ files: [file] });
    if (outcome === 'no_sheet') download(file);
    return outcome !== 'closed';
  },
  async shareLink(url) {
    if ((await openSheet({ url })) !== 'no_sheet') return 'offered';
    await navigator.clipboard.writeText(url);
    return 'copied';
  },
  clear: () => Promise.resolve(),
};

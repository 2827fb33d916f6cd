import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { ShareSheet } from './types';

/** In the cache, which is out of backups and the only folder that the library can share from. */
const FOLDER = `${BlobUtil.fs.dirs.CacheDir}/outgoing`;

async function clear(): Promise<void> {
  if (await BlobUtil.fs.exists(FOLDER)) await BlobUtil.fs.unlink(FOLDER);
}

export const shareSheet: ShareSheet = {
  async shareFile({ name, type, base64 }) {
    await clear();
    await BlobUtil.fs.mkdir(FOLDER);
    await BlobUtil.fs.writeFile(`${FOLDER}/${name}`, base64, 'base64');
    const { success } = await Share.open({
      url: `file://${FOLDER}/${name}`,
      type,
      failOnCancel: false,
    });
    if (!success) await clear();
    return success;
  },
  async shareLink(url) {
    await Share.open({ message: url, failOnCancel: false });
    return 'offered';
  },
  clear,
};

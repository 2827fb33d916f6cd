import ImageResizer from '@bam.tech/react-native-image-resizer';
import { printToFileAsync } from 'expo-print';
import BlobUtil from 'react-native-blob-util';

import { PAGE, pictureUri, type CopyRenderer } from './types';

const JPEG_QUALITY = 92;

async function takeFile(path: string): Promise<string> {
  try {
    return String(await BlobUtil.fs.readFile(path, 'base64'));
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const copyRenderer: CopyRenderer = {
  async flatten(_picture, layout, drawing) {
    const png = await new Promise<string | undefined>((resolve) => drawing.toDataURL(resolve));
    if (!png) throw new Error('The preview could not be drawn.');
    const { path, width, height } = await ImageResizer.createResizedImage(
      `data:image/png;base64,${png}`,
      layout.width,
      layout.height,
      'JPEG',
      JPEG_QUALITY,
    );
    return { base64: await takeFile(path), width, height };
  },
  async toPdf(picture) {
    const style = 'display:block;margin:8% auto 0;max-width:84%;max-height:80vh';
    const html = `<!doctype html><body style="margin:0"><img style="${style}" src="${pictureUri(picture)}">`;
    const { uri } = await printToFileAsync({ html, width: PAGE.width, height: PAGE.height });
    return takeFile(decodeURI(uri).replace('file://', ''));
  },
};

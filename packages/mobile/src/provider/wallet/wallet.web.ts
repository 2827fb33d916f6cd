import { download, toBrowserFile } from '../share-sheet/browser-file';
import { PKPASS_TYPE, type Wallet } from './types';

const GOOGLE_SAVE = 'https://pay.google.com/gp/v/save/';

export const wallet: Wallet = {
  kinds: ['apple', 'google'],
  add(kind, pass) {
    if (kind === 'google') return Promise.resolve({ state: 'link', url: GOOGLE_SAVE + pass });
    download(toBrowserFile({ name: 'identity-check.pkpass', type: PKPASS_TYPE, base64: pass }));
    return Promise.resolve({ state: 'downloaded' });
  },
};

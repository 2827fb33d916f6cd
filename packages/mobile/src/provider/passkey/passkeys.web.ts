import { browserPasskeys } from '@identity-check/browser';

import { fromBrowser } from './from-browser';

export const passkeys = fromBrowser(browserPasskeys);

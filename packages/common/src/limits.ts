import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const MAX_CHILDREN = 6;
export const MAX_NAME_LENGTH = 80;
export const MAX_RETENTION_DAYS = 365;
/** Room for six children and an address, with every text at its longest in four-byte characters. */
export const MAX_CIPHERTEXT_LENGTH = 12_000;
export const MAX_PAGE_SIZE = 500;
/** How long a request may be made to last: a poster for a season. */
export const MAX_REQUEST_LIFE_MS = 366 * DAY_MS;
/** How long a send may wait on the phone. */
export const MAX_QUEUE_WAIT_MS = 72 * HOUR_MS;
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
/** How long a purged share's row stays, on the server and on the phone. */
export const HISTORY_MS = 30 * DAY_MS;
export const MY_QR_TOKENS = 5;
export const MY_QR_LIFE_MS = 5 * MINUTE_MS;
/** How long a traveller has to answer an ask. */
export const ASK_LIFE_MS = 10 * MINUTE_MS;
/** Retention for staff whom the directory does not know. */
export const UNLISTED_RETENTION_DAYS = 1;
export const REQUEST_TIMEOUT_MS = 15_000;

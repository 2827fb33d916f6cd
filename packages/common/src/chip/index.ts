export type { Transceive } from './apdu';
export { authenticateChip, type ChipVerdict } from './authenticate';
export type { ChipPhoto } from './data-groups';
export { ChipError, type ChipFailure } from './errors';
export { type ChipFiles, readChip } from './read-chip';

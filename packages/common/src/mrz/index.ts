export { MrzError, type MrzErrorCode, type MrzField } from './error';
export type { MrzKind } from './kind';
export type { MrzFormat } from './layouts';
export { mrzAccessKey, readMrz, type MrzReading } from './read';
export { startMrzScan, type MrzScan, type MrzScanState } from './scan';
export { SPECIMEN_HOLDER, SPECIMEN_MRZ } from './specimen';
export { MAX_MRZ_TEXT, mrzLines, recountFillers } from './text';
export { writeMrz } from './write';

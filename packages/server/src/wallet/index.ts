export * from './settings';
export * from './sign-pass';
export type { WalletSettings } from './types';

export * from './passkeys';
export * from './qr';

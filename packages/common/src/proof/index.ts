export * from './claims';
export * from './proof';

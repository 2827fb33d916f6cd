export * from './api-client';
export * from './backoff';
export * from './event-stream';
export * from './server-clock';

import {
  createApiClient,
  createServerClock,
  openEventStream,
  type Api,
  type ApiClientOptions,
  type EventStreamOptions,
} from '@identity-check/common';

import { createCell } from '../storage/observable';
import { http } from './http';

/** Changes when this device's clock turns out to differ from the server's. */
export const clockOffset = createCell(0);

export const clock = createServerClock(clockOffset.set);

/** A client of the server that served this page. Every reply corrects `clock`. */
export const connect = (options: Pick<ApiClientOptions, 'token' | 'onUnauthorized'> = {}): Api =>
  createApiClient({ ...options, http, onServerTime: clock.observe });

/** Follows the server's pushes until the returned function is called. */
export function listen(options: Omit<EventStreamOptions, 'origin' | 'connect'>): () => void {
  const stream = openEventStream({
    ...options,
    origin: location.origin,
    connect: (url) => new WebSocket(url),
  });
  const stopped = new AbortController();
  addEventListener('online', stream.wake, stopped);
  addEventListener('focus', stream.wake, stopped);
  return () => {
    stopped.abort();
    stream.close();
  };
}

import {
  eventSchema,
  EVENTS_PATH,
  EVENTS_UNAUTHORIZED,
  HEARTBEAT_MS,
  type ServerEvent,
} from '../api/events';
import { REQUEST_TIMEOUT_MS } from '../limits';
import { backoffMs } from './backoff';

export interface EventStreamOptions {
  /** The server's origin, `http` or `https`. */
  origin: string;
  token: string;
  connect: (url: string) => WebSocket;
  /** `ready` comes on every connection: fetch again then, to catch up. */
  onEvent: (event: ServerEvent) => void;
  onLive: (live: boolean) => void;
  onUnauthorized: () => void;
}

export interface EventStream {
  /** Tries now instead of after the backoff, if there is no connection. */
  wake(): void;
  close(): void;
}

function parseEvent(data: unknown): ServerEvent | undefined {
  try {
    return eventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps one socket open: it reconnects with backoff, and treats silence as a lost connection. */
export function openEventStream(options: EventStreamOptions): EventStream {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  const after = (ms: number, action: () => void) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const drop = () => {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  };

  const close = () => {
    closed = true;
    drop();
  };

  const retry = () => {
    drop();
    after(backoffMs(failures++), wake);
    options.onLive(false);
  };

  function wake() {
    if (closed || socket) return;
    const opened = options.connect(options.origin.replace(/^http/, 'ws') + EVENTS_PATH);
    socket = opened;
    after(REQUEST_TIMEOUT_MS, retry);
    opened.onopen = () => opened.send(JSON.stringify({ token: options.token }));
    opened.onmessage = ({ data }) => {
      after(2.5 * HEARTBEAT_MS, retry);
      const event = parseEvent(data);
      if (event?.type === 'ready') {
        failures = 0;
        options.onLive(true);
      }
      if (event) options.onEvent(event);
    };
    opened.onclose = ({ code }) => {
      if (code !== EVENTS_UNAUTHORIZED) return retry();
      close();
      options.onUnauthorized();
    };
  }

  wake();
  return { wake, close };
}

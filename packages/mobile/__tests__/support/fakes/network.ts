// The native side of React Native's XMLHttpRequest. Nothing is reachable but a server that the
// test has started on loopback.
import { EventEmitter } from 'node:events';

export const SERVER_ORIGIN = 'https://identity-check.test';

/** `port` is where the app's server is, or null when offline. `sent` is each request, as text. */
export const network = { port: null as number | null, sent: [] as string[] };

const nodeFetch = fetch;
const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

async function exchange(id: number, url: string, init: RequestInit) {
  // A native module answers only after the call has returned.
  await Promise.resolve();
  if (!network.port || !url.startsWith(`${SERVER_ORIGIN}/`)) throw new Error('Unreachable');
  const response = await nodeFetch(
    url.replace(SERVER_ORIGIN, `http://127.0.0.1:${network.port}`),
    init,
  );
  const headers = Object.fromEntries(response.headers);
  const text = await response.text();
  events.emit('didReceiveNetworkResponse', [id, response.status, headers, url]);
  events.emit('didReceiveNetworkData', [id, text]);
}

export default {
  addListener(name: string, listener: (...values: unknown[]) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    body: string | null,
    _responseType: string,
    _incremental: boolean,
    _timeout: number,
    onCreated: (id: number) => void,
  ) {
    const id = ++lastId;
    onCreated(id);
    network.sent.push(JSON.stringify({ method, url, headers, body }));
    exchange(id, url, { method, headers, body }).then(
      () => events.emit('didCompleteNetworkResponse', [id, '', false]),
      (error: Error) => events.emit('didCompleteNetworkResponse', [id, error.message, false]),
    );
  },
  abortRequest() {},
};

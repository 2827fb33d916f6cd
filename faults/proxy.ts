import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { SERVER_TIME_HEADER } from '@identity-check/common';

import { chance } from './chance';

const FAULTS = [
  'lost request',
  'lost reply',
  'cut reply',
  'slow request',
  'slow reply',
  'repeat',
  'late request',
  'portal',
] as const;
/** Two calls in five meet a fault. */
const OUT_OF = 20;
const MAX_DELAY_MS = 400;

export interface Proxy {
  port: number;
  faults(): number;
  /** Resolves once every request that was held back has reached the server. */
  close(): Promise<void>;
}

/** Bad Wi-Fi in front of the server on loopback port `upstream`. */
export async function startProxy(upstream: number): Promise<Proxy> {
  const draw = chance('proxy');
  const relays: Promise<unknown>[] = [];
  let faults = 0;

  async function relay(request: IncomingMessage, response: ServerResponse) {
    const body = await buffer(request);
    const {
      method,
      url,
      headers: { authorization = '' },
    } = request;
    const forward = async () => {
      const reply = await fetch(`http://127.0.0.1:${upstream}${url}`, {
        method,
        headers: { authorization, 'content-type': 'application/json' },
        body: body.length > 0 ? body.toString() : undefined,
      });
      const headers = { [SERVER_TIME_HEADER]: reply.headers.get(SERVER_TIME_HEADER) ?? '' };
      return { status: reply.status, headers, text: await reply.text() };
    };
    const pause = () => setTimeout(draw(MAX_DELAY_MS));
    const fault = FAULTS[draw(OUT_OF)];
    if (fault) faults++;

    if (fault === 'portal') return response.end('<html>Welcome to the hotel Wi-Fi</html>');
    if (fault === 'lost request') return response.destroy();
    if (fault === 'late request') response.destroy();
    if (fault === 'late request' || fault === 'slow request') await pause();
    const [reply] = await Promise.all([forward(), fault === 'repeat' && forward()]);
    if (fault === 'lost reply' || fault === 'late request') return response.destroy();
    if (fault === 'slow reply') await pause();
    response.writeHead(reply.status, reply.headers);
    response.end(fault === 'cut reply' ? reply.text.slice(0, -5) : reply.text);
    return fault === 'repeat' && pause().then(forward);
  }

  const server = createServer((request, response) => {
    relays.push(relay(request, response).catch(() => response.destroy()));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    faults: () => faults,
    async close() {
      server.close().closeAllConnections();
      await Promise.all(relays);
    },
  };
}

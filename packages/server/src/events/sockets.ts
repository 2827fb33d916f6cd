import type { WebSocket } from '@fastify/websocket';
import { EVENTS_UNAUTHORIZED, HEARTBEAT_MS, type ServerEvent } from '@identity-check/common';

import type { Authenticate, Identity } from '../auth/sessions';
import type { Services } from '../services';
import type { BusListener } from './bus';

const TRY_AGAIN_LATER = 1013;
const MAX_SOCKETS_PER_HOLDER = 50;
/** A client that falls this far behind is cut off, and catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 1 << 20;

interface Client {
  socket: WebSocket;
  identity: Identity;
  answeredPing: boolean;
}

export interface Sockets extends BusListener {
  /** Starts pushing to a socket, or closes it if the token is no good. */
  admit(socket: WebSocket, tokenHash: string): Promise<void>;
  stop(): void;
}

// An ask's id is its maker's choice, so guests listen under a prefix and never to an account's id.
export const guestAudience = (askId: string): string => `?${askId}`;

function audiencesOf(identity: Identity): [own: string, ...others: string[]] {
  if (identity.kind === 'ask') return [guestAudience(identity.askId)];
  return identity.kind === 'staff' ? [identity.memberId, identity.businessId] : [identity.userId];
}

function send({ socket }: Client, event: ServerEvent) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** This instance's signed-in sockets. */
export function createSockets(
  { now, inBackground }: Services,
  authenticate: Authenticate,
): Sockets {
  const clients = new Set<Client>();
  const byAudience = new Map<string, Set<Client>>();

  async function check(socket: WebSocket, tokenHash: string) {
    try {
      const identity = await authenticate(tokenHash);
      if (!identity) socket.close(EVENTS_UNAUTHORIZED);
      return identity;
    } catch {
      socket.close(TRY_AGAIN_LATER);
      return null;
    }
  }

  async function recheck(client: Client, then?: ServerEvent) {
    const identity = await check(client.socket, client.identity.tokenHash);
    if (!identity) return;
    client.identity = identity;
    if (then) send(client, then);
  }

  function join(client: Client) {
    const audiences = audiencesOf(client.identity);
    clients.add(client);
    for (const id of audiences) byAudience.set(id, (byAudience.get(id) ?? new Set()).add(client));
    client.socket.on('pong', () => (client.answeredPing = true));
    client.socket.once('close', () => {
      clients.delete(client);
      for (const id of audiences) {
        byAudience.get(id)?.delete(client);
        if (byAudience.get(id)?.size === 0) byAudience.delete(id);
      }
    });
  }

  function beat(client: Client) {
    if (!client.answeredPing) return client.socket.terminate();
    client.answeredPing = false;
    client.socket.ping();
    if (client.identity.expiresAt <= now()) inBackground(recheck(client));
    else send(client, { type: 'heartbeat' });
  }
  const heartbeat = setInterval(() => clients.forEach(beat), HEARTBEAT_MS).unref();

  return {
    async admit(socket, tokenHash) {
      const identity = await check(socket, tokenHash);
      if (!identity || socket.readyState !== socket.OPEN) return;
      const [own] = audiencesOf(identity);
      if ((byAudience.get(own)?.size ?? 0) >= MAX_SOCKETS_PER_HOLDER) {
        return socket.close(TRY_AGAIN_LATER);
      }
      const client = { socket, identity, answeredPing: true };
      join(client);
      // Checked again now that it listens, or a removal in between would go unheard.
      await recheck(client, { type: 'ready' });
    },
    onPush(audience, push) {
      for (const client of audience.flatMap((id) => [...(byAudience.get(id) ?? [])])) {
        if (push.type === 'recheck') inBackground(recheck(client));
        else send(client, push);
      }
    },
    onResume() {
      for (const client of clients) inBackground(recheck(client, { type: 'ready' }));
    },
    stop: () => clearInterval(heartbeat),
  };
}

import websocket from '@fastify/websocket';
import { EVENTS_PATH, EVENTS_UNAUTHORIZED, REQUEST_TIMEOUT_MS } from '@identity-check/common';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Authenticate } from '../auth/sessions';
import { hashToken } from '../auth/tokens';
import type { Services } from '../services';
import { createSockets } from './sockets';

const GOING_AWAY = 1001;
const CLOSE_GRACE_MS = 1000;

const greetingSchema = z.object({ token: z.string() });

function tokenOf(greeting: Buffer): string | null {
  try {
    return greetingSchema.parse(JSON.parse(greeting.toString())).token;
  } catch {
    return null;
  }
}

/** Serves the WebSocket. The token comes in its first message, so that no address holds it. */
export async function serveEvents(
  app: FastifyInstance,
  services: Services,
  authenticate: Authenticate,
): Promise<void> {
  const sockets = createSockets(services, authenticate);
  await services.bus.listen(sockets);

  await app.register(websocket, {
    options: { maxPayload: 1024 },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      sockets.stop();
      const { clients } = app.websocketServer;
      for (const socket of clients) socket.close(GOING_AWAY);
      setTimeout(() => clients.forEach((socket) => socket.terminate()), CLOSE_GRACE_MS).unref();
      app.websocketServer.close(() => done());
    },
  });

  app.get(EVENTS_PATH, { websocket: true }, (socket) => {
    const silence = setTimeout(() => socket.terminate(), REQUEST_TIMEOUT_MS).unref();
    socket.once('message', (greeting: Buffer) => {
      clearTimeout(silence);
      const token = tokenOf(greeting);
      if (token) services.inBackground(sockets.admit(socket, hashToken(token)));
      else socket.close(EVENTS_UNAUTHORIZED);
    });
  });
}

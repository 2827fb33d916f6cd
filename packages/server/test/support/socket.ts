import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import { EVENTS_PATH, type ServerEvent } from '@identity-check/common';
import { WebSocket } from 'ws';

/** A socket that has sent its token, and keeps what it hears. */
export async function connect({ port }: { port: number }, token: string) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${EVENTS_PATH}`);
  const events: ServerEvent[] = [];
  socket.on('message', (data: Buffer) => events.push(JSON.parse(data.toString()) as ServerEvent));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  return {
    events,
    /** Resolves to the close code. */
    closed,
    /** Waits for this event and takes it out of `events`. Rejects if it never comes. */
    async hears(wanted: ServerEvent) {
      const find = () => events.findIndex((event) => isDeepStrictEqual(event, wanted));
      while (find() < 0) await once(socket, 'message', { signal: AbortSignal.timeout(30_000) });
      events.splice(find(), 1);
    },
  };
}

/** `connect`, once pushes flow. */
export async function listen(server: { port: number }, token: string) {
  const socket = await connect(server, token);
  await socket.hears({ type: 'ready' });
  return socket;
}

import { randomUUID } from 'node:crypto';

import type { ServerEvent } from '@identity-check/common';

import { batched } from '../batched';
import type { Channel } from '../database/database';

/** `recheck` stays on the server: it closes those of the sockets whose token no longer works. */
export type Push = ServerEvent | { type: 'recheck' };
type Message = [audience: string[], push: Push];

/** Keeps a batch under PostgreSQL's 8,000 bytes: a message has at most two ids in its audience. */
const MESSAGES_PER_NOTIFY = 40;

export interface BusListener {
  onPush(audience: string[], push: Push): void;
  /** Pushes from other instances may have been missed. */
  onResume(): void;
}

export interface Bus {
  /**
   * Pushes to the sockets of accounts, businesses, members or asks, on every instance. Call it
   * after the commit. Rejects if the other instances could not be told.
   */
  publish(audience: [string] | [string, string], push: Push): Promise<void>;
  /** Sets the one listener. */
  listen(listener: BusListener): Promise<void>;
}

/** NOTIFY takes a global lock, so it runs apart from the writes and carries many pushes at once. */
export function createBus(channel: Channel | null): Bus {
  const instance = randomUUID();
  let local: BusListener | undefined;
  const tellOthers = batched(
    async (messages: Message[]) => channel?.send(instance + JSON.stringify(messages)),
    MESSAGES_PER_NOTIFY,
  );

  return {
    async publish(audience, push) {
      local?.onPush(audience, push);
      if (channel) await tellOthers([audience, push]);
    },
    async listen(listener) {
      local = listener;
      await channel?.listen({
        onResume: () => listener.onResume(),
        onMessage(text) {
          if (text.startsWith(instance)) return;
          const messages = JSON.parse(text.slice(instance.length)) as Message[];
          for (const [audience, push] of messages) listener.onPush(audience, push);
        },
      });
    },
  };
}

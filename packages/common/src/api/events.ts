import * as z from 'zod';

import { storedStatusSchema } from '../send/share';
import { idSchema } from '../values';

/** The WebSocket. A client's only message is its first: `{ "token": "<bearer token>" }`. */
export const EVENTS_PATH = '/events';

/** The close code for a token that is not, or is no longer, good. */
export const EVENTS_UNAUTHORIZED = 4401;

export const HEARTBEAT_MS = 20_000;

export const eventSchema = z.discriminatedUnion('type', [
  /** Pushes flow from here on, and earlier ones may have been missed: fetch again. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('share'), id: idSchema, status: storedStatusSchema }),
  z.object({ type: z.literal('handled'), id: idSchema, handled: z.boolean() }),
  /** An ask was made, or its state changed. */
  z.object({ type: z.literal('ask'), id: idSchema }),
  z.object({ type: z.literal('alert') }),
  /** The business's entry, key, staff or posters changed. */
  z.object({ type: z.literal('business') }),
]);
export type ServerEvent = z.infer<typeof eventSchema>;

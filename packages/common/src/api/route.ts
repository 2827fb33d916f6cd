import * as z from 'zod';

import { MAX_PAGE_SIZE } from '../limits';
import { idSchema } from '../values';

/** Whose bearer token a route takes. `ask` is the credential of a My QR page. */
export type Caller = 'anyone' | 'traveller' | 'staff' | 'owner' | 'ask';

/** One route, declared once for the server, its OpenAPI document and every client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  callers: readonly Caller[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body of a success, whose status is 200. */
  reply: z.ZodType;
}

export const route = <const R extends Route>(declared: R): R => declared;

type Part = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
export type RouteReply<R extends Route> = z.output<R['reply']>;

/** On every reply: the server's time in milliseconds. A reply without it is not the server's. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const byId = z.object({ id: idSchema });

export const done = z.object({ ok: z.literal(true) });

export const pageQuery = z.object({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(100),
});

/** Newest first. `next` is the cursor of the following page, or null on the last. */
export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

import { ApiError, errorReplySchema, type Route, type RouteReply } from '@identity-check/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { Authenticate, Guest, Identity, Staff, Traveller } from '../auth/sessions';
import { hashToken } from '../auth/tokens';
import type { RateLimits } from './rate-limits';

interface Callers {
  anyone: { kind: 'anyone'; address: string };
  traveller: Traveller;
  staff: Staff;
  owner: Staff;
  ask: Guest;
}

export type Call<R extends Route> = { caller: Callers[R['callers'][number]] } & {
  [Part in ('params' | 'query' | 'body') & keyof R]: z.output<R[Part]>;
};

/** Serves a declared route. The handler gets valid input from an allowed caller, within its rate. */
export type Register = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<NoInfer<RouteReply<R>>>,
) => void;

/** The reply of a route that has nothing to say. */
export const OK = { ok: true } as const;

const isAllowed = ({ callers }: Route, identity: Identity) =>
  callers.includes(identity.kind) ||
  (identity.kind === 'staff' && identity.isOwner && callers.includes('owner'));

export function createRegister(
  app: FastifyInstance,
  limits: RateLimits,
  authenticate: Authenticate,
): Register {
  app.decorateRequest('caller', null);

  async function identify(route: Route, request: FastifyRequest): Promise<Callers[keyof Callers]> {
    const isOpen = route.callers.includes('anyone');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const identity = token && !isOpen ? await authenticate(hashToken(token)) : null;
    // Signed-in callers are counted one by one, so a coach party on one address is not refused.
    limits.spend('calls', identity ? identity.kind + identity.holderId : request.ip);
    if (isOpen) return { kind: 'anyone', address: request.ip };
    if (!identity) throw new ApiError('unauthorized', 'Sign in.');
    if (!isAllowed(route, identity)) {
      throw new ApiError('forbidden', `This is for: ${route.callers.join(', ')}.`);
    }
    return identity;
  }

  return <R extends Route>(route: R, handle: (call: Call<R>) => Promise<RouteReply<R>>) => {
    app.route({
      method: route.method,
      url: route.path,
      exposeHeadRoute: false,
      schema: {
        summary: route.summary,
        description: `Callers: ${route.callers.join(', ')}.`,
        security: route.callers.includes('anyone') ? [] : [{ bearer: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { 200: route.reply, default: errorReplySchema },
      },
      async onRequest(request) {
        request.setDecorator('caller', await identify(route, request));
      },
      handler(request) {
        const { params, query, body } = request;
        return handle({ caller: request.getDecorator('caller'), params, query, body } as Call<R>);
      },
    });
  };
}

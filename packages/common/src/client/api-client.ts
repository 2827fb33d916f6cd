import { ApiError, errorReplySchema } from '../api/errors';
import { SERVER_TIME_HEADER, type Route, type RouteInput, type RouteReply } from '../api/route';
import { REQUEST_TIMEOUT_MS } from '../limits';

/** The part of an axios instance that the client uses. */
export interface Http {
  request(config: {
    method: string;
    url: string;
    params?: unknown;
    data?: unknown;
    headers: Record<string, string>;
    timeout: number;
    validateStatus: () => boolean;
  }): Promise<{ status: number; headers: Record<string, unknown>; data: unknown }>;
}

export interface ApiClientOptions {
  http: Http;
  token?: () => string | null;
  /** Told the server's time, and how long the call took, on each of the server's replies. */
  onServerTime?: (serverMs: number, roundTripMs: number) => void;
  /** Told which token the server refused. */
  onUnauthorized?: (token: string) => void;
}

/** Makes one attempt at a call. Rejects only with an `ApiError`. */
export type Api = <R extends Route>(
  route: R,
  ...input: keyof RouteInput<R> extends never ? [] : [RouteInput<R>]
) => Promise<RouteReply<R>>;

interface Input {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** A reply counts only if it has the server's header and its route's shape: a portal's has not. */
export function createApiClient(options: ApiClientOptions): Api {
  const call = async (route: Route, { params = {}, query, body }: Input = {}) => {
    const token = route.callers.includes('anyone') ? null : options.token?.();
    const startedAt = performance.now();
    const response = await options.http
      .request({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent(params[name] ?? ''),
        ),
        params: query,
        data: body ?? (route.method === 'POST' ? {} : undefined),
        headers: token ? { authorization: `Bearer ${token}` } : {},
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: () => true,
      })
      .catch(() => null);
    const serverMs = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !serverMs) throw new ApiError('unreachable');
    options.onServerTime?.(serverMs, performance.now() - startedAt);

    if (response.status === 200) {
      const reply = route.reply.safeParse(response.data);
      if (!reply.success) throw new ApiError('unreachable', 'The reply has the wrong shape.');
      return reply.data;
    }
    const refusal = errorReplySchema.safeParse(response.data);
    if (!refusal.success) throw new ApiError('server_error');
    if (refusal.data.code === 'unauthorized' && token) options.onUnauthorized?.(token);
    throw new ApiError(refusal.data.code, refusal.data.message);
  };
  return call as Api;
}

import type { Http } from '@identity-check/common';

/** The API client's transport, on `fetch`: axios would take an eighth of the My QR page's budget. */
export const http: Http = {
  async request({ method, url, params = {}, data, headers, timeout }) {
    const given = Object.entries(params as Record<string, string>).filter(
      ([, v]) => v !== undefined,
    );
    const query = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    const hasBody = data !== undefined;
    const response = await fetch(url + query, {
      method,
      headers: hasBody ? { ...headers, 'content-type': 'application/json' } : headers,
      body: hasBody ? JSON.stringify(data) : undefined,
      cache: 'no-store',
      signal: AbortSignal.timeout(timeout),
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data: await response.json(),
    };
  },
};

import { stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../http/errors';

export interface PageOptions {
  /** Folders that each hold `app/` and `site/`. A file comes from the first that has it. */
  layers: string[];
  origin: () => string;
  /** Whether our own pages may frame these. */
  framed: boolean;
}

const PAGES = ['app', 'console', 'q', 'p'];

function pageHeaders({ origin, framed }: PageOptions, isApp: boolean) {
  const policy = [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles inline.
    `style-src 'self'${isApp ? " 'unsafe-inline'" : ''}`,
    "img-src 'self' data: blob:",
    `connect-src 'self' ${origin().replace(/^http/, 'ws')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    `frame-ancestors ${framed ? "'self'" : "'none'"}`,
  ];
  return {
    'content-security-policy': policy.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
    'referrer-policy': 'no-referrer',
    'x-frame-options': framed ? 'SAMEORIGIN' : 'DENY',
    vary: 'accept-encoding',
  };
}

/** The file that answers `path`. An address inside a page, with no extension, gets that page. */
function fileFor(path: string) {
  const [first = ''] = path.split('/');
  const isPage = PAGES.includes(first) && !extname(path);
  const file = isPage ? `${first}/index.html` : path || 'index.html';
  return first === 'app' ? { build: 'app', file: file.slice(4) } : { build: 'site', file };
}

async function firstRootWith(roots: string[], file: string) {
  for (const root of roots) {
    if ((await stat(join(root, file)).catch(() => null))?.isFile()) return root;
  }
  return notFound();
}

/** Serves the phone app at `/app/` and the other pages at `/`, compressed where the build did so. */
export async function servePages(app: FastifyInstance, options: PageOptions): Promise<void> {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, async (request, reply) => {
    const path = request.params['*'];
    if (PAGES.includes(path)) return reply.redirect(`/${path}/`);
    if (path.split(/[/\\]/).some((part) => part.startsWith('.'))) notFound();
    const { build, file } = fileFor(path);
    const roots = options.layers.map((layer) => join(layer, build));
    const root = await firstRootWith(roots, file);
    const isHashed = file.startsWith('assets/');
    return reply
      .headers(pageHeaders(options, build === 'app'))
      .header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file, root);
  });
}

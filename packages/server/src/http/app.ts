import swagger from '@fastify/swagger';
import { REQUEST_TIMEOUT_MS, SERVER_TIME_HEADER } from '@identity-check/common';
import Fastify, { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import pino from 'pino';

import type { Settings } from '../settings';
import { VERSION } from '../version';
import { notFound, sendError } from './errors';

const MAX_BODY_BYTES = 32 * 1024;

export interface LogStream {
  write(line: string): void;
}

/** Fastify with what every route shares: headers, errors, the log and the OpenAPI document. */
export async function createApp(
  settings: Settings,
  now: () => number,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const fixedHeaders = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(settings.PUBLIC_URL?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  const stamp = (reply: FastifyReply) =>
    reply.headers(fixedHeaders).header(SERVER_TIME_HEADER, now());

  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream ?? pino.destination({ sync: false }) },
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(notFound);

  app.addHook('onRequest', (_request, reply, done) => {
    stamp(reply);
    done();
  });
  // The route's pattern and not its address: no line says who called, or about what.
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    app.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'answered');
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Identity Check', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

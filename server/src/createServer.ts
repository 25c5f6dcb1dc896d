import { MAX_REQUEST_BODY_BYTES } from '@withmeals/contract';
import Fastify, { type FastifyInstance } from 'fastify';

import { handleError } from './errorHandler';
import { ApiError } from './errors';
import { createLoggingOptions, type LogStream } from './logging';
import { type EstimateRouteOptions, registerEstimateRoute } from './routes/estimate';
import { registerTopicsRoute, type TopicsRouteOptions } from './routes/topics';

/** The time within which a client must finish sending its request. */
const RECEIVE_TIMEOUT_MS = 10_000;

export interface ServerOptions extends EstimateRouteOptions, TopicsRouteOptions {
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header identifies the client. */
  trustedProxies: string[];
  logStream: LogStream;
}

export function createServer(options: ServerOptions): FastifyInstance {
  const server = Fastify({
    ...createLoggingOptions(options.logStream),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    // Node applies the longer of requestTimeout and headersTimeout to the body.
    http: { headersTimeout: RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    frameworkErrors: handleError,
    // Fastify's 503 bypasses the error handler, so a request that arrives during close() is served.
    return503OnClosing: false,
  });

  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  disableKeepAliveOnClose(server);

  server.get('/health', () => ({ status: 'ok' }));
  server.register(registerEstimateRoute, options);
  server.register(registerTopicsRoute, options);
  return server;
}

/** Without this, close() waits for the keep-alive timeout of each request that was in flight. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}

import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import { ApiError } from './errors';

export interface LogStream {
  write(line: string): void;
}

/** Replaces Fastify's request logs, which contain the client address and the query string. */
class AnonymousLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}

export function createLoggingOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new AnonymousLogController(),
    logger: {
      stream,
      serializers: {
        // An error's message, and therefore its stack, can quote the description or the API key.
        err: (error: unknown) => ({
          type: getClassName(error),
          message: '[redacted]',
          stack: '[redacted]',
          ...(error instanceof ApiError && {
            code: error.code,
            causeType: error.cause === undefined ? undefined : getClassName(error.cause),
            upstreamStatus: error.upstreamStatus,
          }),
        }),
      },
    },
  };
}

function getClassName(error: unknown): string {
  return error instanceof Error ? error.constructor.name : typeof error;
}

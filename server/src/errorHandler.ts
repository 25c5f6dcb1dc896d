import { type ErrorCode, type ErrorResponse, MAX_REQUEST_BODY_BYTES } from '@withmeals/contract';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';

import { ApiError } from './errors';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  not_estimable: 422,
  rate_limited: 429,
  daily_limit_reached: 429,
  internal_error: 500,
  upstream_error: 502,
  upstream_timeout: 504,
};

/** Responds to any thrown value with the contract's error shape. */
export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToApiError(error);
  const statusCode = STATUS_BY_ERROR_CODE[code];

  if (reply.raw.destroyed) {
    request.log.info('Client disconnected');
  } else if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  reply.code(statusCode).send({ error: { code, message } } satisfies ErrorResponse);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new ApiError(
      'payload_too_large',
      `Request body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`,
    );
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }
  // Fastify sets statusCode 400 on its errors for a malformed body or URL.
  if (error instanceof Error && 'statusCode' in error && error.statusCode === 400) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

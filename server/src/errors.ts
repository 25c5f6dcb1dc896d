import type { ErrorCode } from '@withmeals/contract';

interface ApiErrorOptions extends ErrorOptions {
  upstreamStatus?: number;
}

/** An expected failure. Its `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly upstreamStatus: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.upstreamStatus = options.upstreamStatus;
  }
}

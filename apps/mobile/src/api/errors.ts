import type { Schemas } from './types';

/** The request got no complete response: offline, unreachable or timed out. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: string;
  /** The server's English text for users. It is null if a proxy answered instead of the API. */
  readonly userMessage: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: unknown, retryAfterSeconds: number | null = null) {
    const errorResponse = isErrorResponse(body) ? body : null;
    const code = errorResponse?.code ?? 'unexpected_response';

    // `detail` is left out because it can quote user input, and `message` reaches crash reports.
    super(`Request failed with status=${status}, code=${code}`);
    this.status = status;
    this.code = code;
    this.userMessage = errorResponse?.message ?? null;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

/** A rejection handler for requests that are optional or retried later. */
export function ignoreRequestError(error: unknown): void {
  if (!isRequestError(error)) {
    throw error;
  }
}

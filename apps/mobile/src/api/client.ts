import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Transport } from './transport';

export type ApiClient = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApiClient(baseUrl: string, transport: Transport): ApiClient {
  return createClient<paths>({ baseUrl, fetch: transport });
}

/** Returns the body of a successful call. Otherwise rejects with ApiError or NetworkError. */
export async function readResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((callError: unknown) => {
    // A captive portal answers 200 with HTML.
    throw callError instanceof SyntaxError
      ? new NetworkError('The response body is not JSON.')
      : callError;
  });

  if (!response.ok) {
    throw new ApiError(response.status, error, Number(response.headers.get('Retry-After')) || null);
  }

  // `data` is undefined only for routes that declare no body.
  return data as Data;
}

import { Hono } from 'hono';

import type { Network } from '../../apps/mobile/src/platform/types';
import { buildErrorResponse, type FakeApp } from './http';
import { openFakeSocket } from './realtime';
import { registerAccountRoutes } from './routes/account';
import { registerAuthRoutes } from './routes/auth';
import { registerListRoutes } from './routes/lists';
import { registerPlaceRoutes } from './routes/places';
import { registerReviewRoutes } from './routes/reviews';
import { registerTownRoutes } from './routes/towns';
import { FakeState } from './state';

export const FAKE_API_URL = 'https://api.smultron.test';

export interface FakeServerSwitches {
  latencyMs: number;
  /** Fails each request before it is handled. */
  networkError: boolean;
  /** Refuses each request with this status. */
  errorStatus: number | null;
  /** Handles each request, and then fails it as if the response were lost. */
  dropsResponses: boolean;
}

interface RecordedRequest {
  method: string;
  path: string;
  url: string;
  body: string;
}

/** The API in memory. tests/contract holds it to the real server's behaviour. */
export interface FakeServer extends Pick<Network, 'fetch' | 'openSocket'> {
  state: FakeState;
  switches: FakeServerSwitches;
  requests: RecordedRequest[];
}

const ERROR_CODES: Record<number, string> = {
  401: 'unauthorized',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'service_unavailable',
};

function delayRequest(request: Request, delayMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    request.signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(request.signal.reason);
    });
  });
}

export function createFakeServer(): FakeServer {
  const state = new FakeState();
  const requests: RecordedRequest[] = [];
  const switches: FakeServerSwitches = {
    latencyMs: 0,
    networkError: false,
    errorStatus: null,
    dropsResponses: false,
  };

  const app: FakeApp = new Hono();
  registerAuthRoutes(app, state);
  registerAccountRoutes(app, state);
  registerListRoutes(app, state);
  registerPlaceRoutes(app, state);
  registerReviewRoutes(app, state);
  registerTownRoutes(app);
  app.notFound(() => buildErrorResponse(404, 'not_found'));

  async function handleRequest(request: Request): Promise<Response> {
    const { method, url } = request;
    requests.push({ method, url, path: new URL(url).pathname, body: await request.clone().text() });

    if (switches.latencyMs > 0) {
      await delayRequest(request, switches.latencyMs);
    }
    if (switches.networkError) {
      throw new TypeError('Network request failed');
    }
    if (switches.errorStatus !== null) {
      const code = ERROR_CODES[switches.errorStatus] ?? 'refused';
      return buildErrorResponse(switches.errorStatus, code);
    }

    const response = await app.fetch(request);
    if (switches.dropsResponses) {
      throw new TypeError('Network request failed');
    }
    return response;
  }

  return {
    state,
    switches,
    requests,
    fetch: handleRequest,
    openSocket: (_url, handlers) =>
      openFakeSocket(state, handlers, () => !switches.networkError && !switches.errorStatus),
  };
}

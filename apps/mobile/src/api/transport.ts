import { NetworkError } from './errors';

export type Transport = (request: Request) => Promise<Response>;

const REQUEST_TIMEOUT_MS = 15_000;
// React Native's fetch resolves after the whole body has arrived, and the catalogue is large.
const CATALOGUE_TIMEOUT_MS = 120_000;

function getTimeoutMs(request: Request): number {
  return /\/places(\?|$)/.test(request.url) ? CATALOGUE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Adds a timeout, which Android lacks, and rejects with NetworkError on any transport failure. */
export function createTransport(fetchRequest: Transport): Transport {
  return async (request) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, getTimeoutMs(request));
    request.signal.addEventListener('abort', abortRequest);

    try {
      return await fetchRequest(new Request(request, { signal: controller.signal }));
    } catch (error) {
      throw new NetworkError(`${request.method} request got no response: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  };
}

import type { Hono } from 'hono';

import type { Schemas } from '../../apps/mobile/src/api/types';
import type { FakeAccount, FakeSession } from './state';

/** The variables are set on the routes that are registered after authentication. */
export type FakeApp = Hono<{ Variables: { account: FakeAccount; session: FakeSession } }>;

export function buildErrorResponse(
  status: number,
  code: string,
  message = `The fake server answered ${code}.`,
): Response {
  const body: Schemas['ErrorResponse'] = { code, message, detail: `status=${status}` };
  const headers = status === 429 ? { 'Retry-After': '120' } : undefined;

  return Response.json(body, { status, headers });
}

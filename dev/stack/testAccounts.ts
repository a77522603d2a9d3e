// Accounts for tests against the test stack, created the way a user creates one: through mail.
import { randomUUID } from 'node:crypto';

import type { components } from '../../apps/mobile/src/api/schema';
import { TEST_STACK } from './addresses';
import { pollUntilDefined } from './network';
import { runServerCommand } from './serverCommand';

const MAIL_TIMEOUT_MS = 45_000;
const TEST_PASSWORD = 'a password for tests';

type Session = components['schemas']['Session'];

export interface TestAccount {
  email: string;
  password: string;
  session: Session;
}

interface ReceivedMail {
  id: string;
  subject: string;
  text: string;
}

export function createTestEmail(): string {
  return `test-${randomUUID().slice(0, 13)}@example.com`;
}

/** Waits for a mail to `email`, and removes it from the mailbox so that it is returned once. */
export async function waitForMail(email: string): Promise<{ subject: string; link: string }> {
  const findMail = async () => {
    const query = new URLSearchParams({ 'to.address': email });
    const response = await fetch(`${TEST_STACK.mailboxUrl}/api/email?${query}`);
    return ((await response.json()) as ReceivedMail[])[0];
  };

  const mail = await pollUntilDefined(`a mail to ${email}`, findMail, MAIL_TIMEOUT_MS);
  await fetch(`${TEST_STACK.mailboxUrl}/api/email/${mail.id}`, { method: 'DELETE' });

  const link = /https?:\/\/\S+/.exec(mail.text)?.[0];
  if (!link) {
    throw new Error(`The mail "${mail.subject}" to ${email} contains no link.`);
  }
  return { subject: mail.subject, link };
}

export async function waitForLinkCode(email: string): Promise<string> {
  const { link } = await waitForMail(email);
  return new URL(link).searchParams.get('code') ?? '';
}

export async function createTestAccount({
  displayName = 'Test Traveller',
  isEditor = false,
}: { displayName?: string; isEditor?: boolean } = {}): Promise<TestAccount> {
  const email = createTestEmail();
  await sendRequest('POST', '/auth/register', { email });

  const code = await waitForLinkCode(email);
  const verification = await sendRequest('POST', '/auth/link/verify', { code });
  const session = (await verification.json()) as Session;

  await sendRequest('PUT', '/account/password', { newPassword: TEST_PASSWORD }, session);
  const update = await sendRequest('PATCH', '/account', { displayName }, session);
  const user = (await update.json()) as Session['user'];

  if (isEditor && runServerCommand(TEST_STACK, ['users', 'grant-editor', email]) !== 0) {
    throw new Error(`smultron users grant-editor ${email} failed.`);
  }
  return { email, password: TEST_PASSWORD, session: { ...session, user } };
}

async function sendRequest(
  method: string,
  path: string,
  body: object,
  session?: Session,
): Promise<Response> {
  const response = await fetch(TEST_STACK.apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.sessionToken}` }),
    },
    body: JSON.stringify(body),
  });

  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

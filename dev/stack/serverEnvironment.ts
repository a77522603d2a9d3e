// The settings that the local stacks pass to the server, which has no dev mode of its own.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_ADDRESS, type Stack } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'servers/api');

const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/postgres';
const TEST_RATE_LIMIT_MULTIPLIER = 1000;

/** This computer's address on the local network, for a phone that runs a debug build. */
export function getLanHost(stack: Stack): string | undefined {
  return stack.mode === 'dev' ? process.env.SMULTRON_LAN_HOST : undefined;
}

export function getCacheDirectory(stack: Stack): string {
  return path.join(ROOT_DIRECTORY, '.cache', stack.mode);
}

export function buildServerEnvironment(stack: Stack): NodeJS.ProcessEnv {
  const lanHost = getLanHost(stack);

  return {
    SMULTRON_LOG_LEVEL: 'WARNING',
    SMULTRON_DATABASE_POOL_SIZE: '5',
    SMULTRON_RATE_LIMIT_MULTIPLIER: String(stack.mode === 'test' ? TEST_RATE_LIMIT_MULTIPLIER : 1),
    SMULTRON_OPERATOR_NAME: 'Example Operator AB',
    SMULTRON_OPERATOR_ADDRESS: 'Example Street 1, 123 45 Example Town',
    SMULTRON_OPERATOR_EMAIL: 'privacy@smultron.example',
    ...process.env,

    // Nothing overrides these: the test logins must never reach another database.
    DATABASE_URL: buildDatabaseUrl(stack),
    SMULTRON_SECRET_KEY: 'a-key-for-local-development-and-tests-only',
    SMULTRON_PUBLIC_URL: lanHost ? `http://${lanHost}:${stack.ports.api}` : stack.apiUrl,
    SMULTRON_APP_LINK_PREFIX: lanHost ? 'smultron://' : `${stack.previewUrl}/?link=`,
    SMULTRON_CORS_ORIGINS: `${stack.previewUrl},http://${LOOPBACK_ADDRESS}:${stack.ports.preview}`,
    SMULTRON_PHOTO_DIRECTORY: path.join(getCacheDirectory(stack), 'photos'),
    SMULTRON_SMTP_HOST: LOOPBACK_ADDRESS,
    SMULTRON_SMTP_PORT: String(stack.ports.smtp),
    SMULTRON_SMTP_SECURITY: 'none',
    SMULTRON_MAIL_SENDER: 'hello@smultron.example',
  };
}

/** Returns the directory of the server's `python`, `celery` and `smultron` programs. */
export function findServerPrograms(): string {
  const binDirectory = path.join(findVirtualEnvironment(), 'bin');
  if (!existsSync(path.join(binDirectory, 'smultron'))) {
    throw buildMissingPackagesError();
  }
  return binDirectory;
}

function findVirtualEnvironment(): string {
  try {
    return execFileSync('poetry', ['-C', SERVER_DIRECTORY, 'env', 'info', '--path'], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
    }).trim();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new Error('Poetry is not on the PATH. Install it, for example: pipx install poetry');
    }
    throw buildMissingPackagesError();
  }
}

function buildMissingPackagesError(): Error {
  return new Error("The server's packages are missing. Run: poetry -C servers/api install");
}

function buildDatabaseUrl(stack: Stack): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres.*:\/\//.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL. Example: ${DEFAULT_DATABASE_URL}`);
  }

  const url = new URL(serverUrl);
  url.pathname = `/${stack.databaseName}`;
  return url.toString();
}

import { Platform } from 'react-native';

import { version } from '../../../package.json';
import type { AppConfig } from '../types';

interface BuildSettings {
  apiUrl?: string;
  contactEmail?: string;
  mapboxToken?: string;
  sentryDsn?: string;
}

// Babel replaces each of these expressions with its value. See buildSettings.js.
declare const process: { env: Record<string, string | undefined> };

export const BUILD_SETTINGS: BuildSettings = {
  apiUrl: process.env.SMULTRON_API_URL,
  contactEmail: process.env.SMULTRON_CONTACT_EMAIL,
  mapboxToken: process.env.SMULTRON_MAPBOX_TOKEN,
  sentryDsn: process.env.SMULTRON_SENTRY_DSN,
};

/** The API's default port on the computer that runs the emulator or simulator. */
function getLocalApiUrl(): string {
  return Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';
}

/** The defaults apply to debug builds only: a release does not bundle without these settings. */
export function createConfig({ apiUrl, contactEmail }: BuildSettings): AppConfig {
  return {
    apiUrl: apiUrl ? apiUrl.replace(/\/$/, '') : getLocalApiUrl(),
    appVersion: version,
    contactEmail: contactEmail || 'hello@smultron.example',
  };
}

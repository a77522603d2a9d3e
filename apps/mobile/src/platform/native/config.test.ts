import { Platform } from 'react-native';

import { validateReleaseSettings } from '../../../buildSettings';
import { createConfig } from './config';

const RELEASE_SETTINGS = {
  SMULTRON_API_URL: 'https://smultron.example',
  SMULTRON_LINK_HOST: 'smultron.example',
  SMULTRON_CONTACT_EMAIL: 'hello@smultron.example',
  SMULTRON_MAPBOX_TOKEN: 'pk.token',
};

afterEach(() => jest.restoreAllMocks());

describe('createConfig', () => {
  it('removes a trailing slash from the API address', () => {
    const { apiUrl } = createConfig({ apiUrl: 'https://smultron.example/' });

    expect(apiUrl).toBe('https://smultron.example');
  });

  it.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ])('defaults to the host computer on %s', (os, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(createConfig({}).apiUrl).toBe(expectedUrl);
  });
});

describe('validateReleaseSettings', () => {
  it('accepts settings without a Sentry DSN', () => {
    expect(() => validateReleaseSettings(RELEASE_SETTINGS)).not.toThrow();
  });

  it.each([
    ['SMULTRON_API_URL', undefined],
    ['SMULTRON_API_URL', 'http://smultron.example'],
    ['SMULTRON_API_URL', 'https://smultron.example/api'],
    ['SMULTRON_API_URL', 'smultron.example'],
    ['SMULTRON_LINK_HOST', 'other.example'],
    ['SMULTRON_CONTACT_EMAIL', undefined],
    ['SMULTRON_MAPBOX_TOKEN', undefined],
    ['SMULTRON_MAPBOX_TOKEN', 'sk.secret'],
  ])('rejects %s set to %s', (name, value) => {
    expect(() => validateReleaseSettings({ ...RELEASE_SETTINGS, [name]: value })).toThrow(
      `${name} must be`,
    );
  });
});

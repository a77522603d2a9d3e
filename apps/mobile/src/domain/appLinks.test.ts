import { buildPlaceUrl, parseAppLink } from './appLinks';

const API_URL = 'https://api.smultron.test';

describe('parseAppLink', () => {
  it.each([
    'smultron://auth?code=aB3_x-9',
    `${API_URL}/auth/open?code=aB3_x-9`,
    `${API_URL}/auth/open?lang=sv&code=aB3_x-9&utm_source=mail`,
  ])('reads the code of %s', (url) => {
    expect(parseAppLink(url, API_URL)).toEqual({ type: 'signIn', code: 'aB3_x-9' });
  });

  it.each(['smultron://places/lange-erik', buildPlaceUrl(API_URL, 'lange-erik')])(
    'reads the place of %s',
    (url) => {
      expect(parseAppLink(url, API_URL)).toEqual({ type: 'place', placeId: 'lange-erik' });
    },
  );

  it.each([
    `${API_URL}.example.com/auth/open?code=abc`,
    'smultron://auth?code=',
    'smultron://settings',
  ])('returns null for %s', (url) => {
    expect(parseAppLink(url, API_URL)).toBeNull();
  });
});

type AppLink = { type: 'signIn'; code: string } | { type: 'place'; placeId: string };

const APP_SCHEME = 'smultron://';
const SIGN_IN_PATH = /^auth(?:\/open)?\/?\?(?:[^#]*&)?code=([\w-]+)/;
const PLACE_PATH = /^(?:places|p)\/([\w-]+)/;

export function buildPlaceUrl(apiUrl: string, placeId: string): string {
  return `${apiUrl}/p/${placeId}`;
}

/**
 * Reads a `smultron://` link, or a universal link to `apiUrl`. It uses patterns because
 * React Native's URL class parses only http and https.
 */
export function parseAppLink(url: string, apiUrl: string): AppLink | null {
  const prefix = [APP_SCHEME, `${apiUrl}/`].find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) {
    return null;
  }

  const path = url.slice(prefix.length);
  const code = SIGN_IN_PATH.exec(path)?.[1];
  if (code !== undefined) {
    return { type: 'signIn', code };
  }

  const placeId = PLACE_PATH.exec(path)?.[1];
  return placeId === undefined ? null : { type: 'place', placeId };
}

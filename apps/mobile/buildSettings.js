// The environment variables that configure a build. See docs/release.md.

/** Babel writes the values of these into the bundle. */
const INLINED_SETTING_NAMES = [
  'SMULTRON_API_URL',
  'SMULTRON_CONTACT_EMAIL',
  'SMULTRON_MAPBOX_TOKEN',
  'SMULTRON_SENTRY_DSN',
];

function parseHttpsOrigin(value = '') {
  const url = URL.canParse(value) ? new URL(value) : null;

  return url?.protocol === 'https:' && url.origin === value.replace(/\/$/, '') ? url : null;
}

/** Throws an error that lists each setting in `environment` that is unfit for a release. */
function validateReleaseSettings(environment) {
  const apiUrl = parseHttpsOrigin(environment.SMULTRON_API_URL);
  const problems = [];

  if (apiUrl === null) {
    problems.push('SMULTRON_API_URL must be an HTTPS origin, such as https://smultron.example.');
  } else if (environment.SMULTRON_LINK_HOST !== apiUrl.hostname) {
    problems.push(`SMULTRON_LINK_HOST must be ${apiUrl.hostname}, the host of SMULTRON_API_URL.`);
  }
  if (!environment.SMULTRON_CONTACT_EMAIL?.includes('@')) {
    problems.push('SMULTRON_CONTACT_EMAIL must be an email address.');
  }
  // Anyone can read a token out of the app, so a secret one (sk.) must never be bundled.
  if (!environment.SMULTRON_MAPBOX_TOKEN?.startsWith('pk.')) {
    problems.push('SMULTRON_MAPBOX_TOKEN must be a public token, which starts with "pk.".');
  }

  if (problems.length > 0) {
    throw new Error(['Invalid settings for a release build:', ...problems].join('\n  '));
  }
}

module.exports = { INLINED_SETTING_NAMES, validateReleaseSettings };

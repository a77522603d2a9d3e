import { faSlash } from '@fortawesome/free-solid-svg-icons/faSlash';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import type { IconDefinition } from './Icon';

const [width, height, ligatures, unicode, wifiPath] = faWifi.icon;
const [, , , , slashPath] = faSlash.icon;

/** The Wi-Fi glyph with a slash. Font Awesome's free set has no icon for a missing connection. */
export const NO_CONNECTION_ICON: IconDefinition = {
  ...faWifi,
  icon: [width, height, ligatures, unicode, [wifiPath, slashPath].join('')],
};

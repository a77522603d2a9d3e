import { da } from './locales/da';
import { de } from './locales/de';
import { en } from './locales/en';
import { nl } from './locales/nl';
import { sv } from './locales/sv';

export const resources = { da, de, en, nl, sv };

export const NAMESPACES = ['common', 'account', 'lists', 'map', 'place', 'settings'] as const;

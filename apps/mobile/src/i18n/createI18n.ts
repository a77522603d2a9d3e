import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/languages';
import { NAMESPACES, resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    resources,
    initAsync: false,
    // Text components render no markup.
    interpolation: { escapeValue: false },
  });
  void i18n.init();

  return i18n;
}

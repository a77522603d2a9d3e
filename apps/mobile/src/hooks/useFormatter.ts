import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/languages';
import { getFormatter, type Formatter } from '../i18n/formatter';

export function useLanguage(): Language {
  // createI18n and startServices set only supported languages.
  return useTranslation().i18n.language as Language;
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}

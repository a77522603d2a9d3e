import type { Place } from '../api/types';
import type { Language } from './languages';

/** Returns `text` in `language`, else in English, else in Swedish. */
export function getLocalizedText(text: Place['description'], language: Language): string | null {
  return text[language] || text.en || text.sv || null;
}

/** Returns the host of `url` without `www.`. */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}

export const LANGUAGES = ['da', 'de', 'en', 'nl', 'sv'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the chosen language, else the device's first supported one, else English. */
export function resolveLanguage(setting: Language | 'system', deviceTags: string[]): Language {
  if (setting !== 'system') {
    return setting;
  }

  const deviceLanguages = deviceTags.map((tag) =>
    LANGUAGES.find((language) => language === tag.split('-')[0]),
  );
  return deviceLanguages.find((language) => language !== undefined) ?? 'en';
}

import type { Language } from '../domain/languages';

export interface Formatter {
  /** The BCP 47 tag whose conventions the language uses. */
  locale: string;
  formatInteger(value: number): string;
  /** Always shows one decimal, as in a rating. */
  formatDecimal(value: number): string;
  /** "350 m", "8.6 km" or "91 km". */
  formatDistance(km: number): string;
  /** Formats a calendar date (YYYY-MM-DD), whatever the device's time zone. */
  formatDate(isoDate: string, style: DateStyle): string;
}

const LOCALES: Record<Language, string> = {
  da: 'da-DK',
  de: 'de-DE',
  en: 'en-GB',
  nl: 'nl-NL',
  sv: 'sv-SE',
};

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function createFormatter(locale: string): Formatter {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  return {
    locale,
    formatInteger: (value) => integerFormat.format(value),
    formatDecimal: (value) => decimalFormat.format(value),

    formatDistance(km) {
      const roundedMeters = Math.round(km * 100) * 10;
      if (roundedMeters < 1000) {
        return `${integerFormat.format(roundedMeters)} m`;
      }
      return `${(km < 9.95 ? decimalFormat : integerFormat).format(km)} km`;
    },

    formatDate(isoDate, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
      return dateFormats[style].format(new Date(`${isoDate}T12:00:00Z`));
    },
  };
}

// Intl constructors call into native code on Hermes, so each is built once.
const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(LOCALES[language]));
}

import UFuzzy from '@leeoniya/ufuzzy';

/** The server's limit for `GET /towns?q=`. */
export const MAX_QUERY_LENGTH = 100;

const MIN_TYPO_TERM_LENGTH = 4;
const MIN_EXONYM_PREFIX_LENGTH = 4;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'a', đ: 'd', ŋ: 'n', ŧ: 't' };

/** Folded foreign names and the Swedish names that they stand for. */
const EXONYMS = Object.entries({
  gothenburg: 'goteborg',
  gotenburg: 'goteborg',
  dalecarlia: 'dalarna',
  scania: 'skane',
  schonen: 'skane',
});

const typoMatcher = new UFuzzy({
  intraMode: 1,
  // The first letter of a short term must match, or nearly every name would.
  intraRules: (term) => ({
    intraSlice: [term.length > MIN_TYPO_TERM_LENGTH ? 0 : 1, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
});

export function toLowerCaseNfc(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Reduces `text` to `a-z`, digits and spaces. Offsets equal those of the NFC form of `text`. */
export function foldText(text: string): string {
  return toLowerCaseNfc(text).replace(/[^a-z0-9 ]/g, (character) => {
    const baseLetter = LETTER_REPLACEMENTS[character] ?? character.normalize('NFD').charAt(0);

    return baseLetter >= 'a' && baseLetter <= 'z' ? baseLetter : ' ';
  });
}

/**
 * Returns the distinct readings of `query`, each as folded terms: as typed, with `oe`, `ae` and
 * `aa` read as one letter, and with exonyms translated.
 */
export function parseQuery(query: string): string[][] {
  const terms = foldText(query.slice(0, MAX_QUERY_LENGTH)).split(' ').filter(Boolean);

  if (terms.length === 0) {
    return [];
  }

  const readings = [terms, terms.map(collapseDigraphs), terms.map(translateExonym)];

  return [...new Map(readings.map((reading) => [reading.join(' '), reading])).values()];
}

function collapseDigraphs(term: string): string {
  return term.replace(/oe|ae|aa/g, (digraph) => digraph.charAt(0));
}

function translateExonym(term: string): string {
  if (term.length < MIN_EXONYM_PREFIX_LENGTH) {
    return term;
  }

  return EXONYMS.find(([exonym]) => exonym.startsWith(term))?.[1] ?? term;
}

/** Returns those of `indices` whose entry in `foldedTexts` contains `term` with at most one typo. */
export function filterWithTypo(foldedTexts: string[], indices: number[], term: string): number[] {
  if (term.length < MIN_TYPO_TERM_LENGTH) {
    return indices.filter((index) => foldedTexts[index]?.includes(term));
  }

  // One typo leaves one side of the middle letter intact. Checking that first spares most entries
  // the matcher's regular expression, which Hermes interprets slowly.
  const middleIndex = Math.floor(term.length / 2);
  const head = term.slice(0, middleIndex);
  const tail = term.slice(middleIndex + 1);
  const candidates = indices.filter(
    (index) => foldedTexts[index]?.includes(head) || foldedTexts[index]?.includes(tail),
  );

  return typoMatcher.filter(foldedTexts, term, candidates) ?? [];
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into consecutive segments that do and do not match a term of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const foldedText = foldText(text);
  const ranges = parseQuery(query)
    .flat()
    .map((term) => findTermRange(foldedText, term));
  const segments: TextSegment[] = [];

  text
    .normalize('NFC')
    .split('')
    .forEach((character, offset) => {
      const isMatch = ranges.some((range) => range && offset >= range.start && offset < range.end);
      const lastSegment = segments[segments.length - 1];

      if (lastSegment?.isMatch === isMatch) {
        lastSegment.text += character;
      } else {
        segments.push({ text: character, isMatch });
      }
    });

  return segments;
}

function findTermRange(foldedText: string, term: string): { start: number; end: number } | null {
  const wordOffset = ` ${foldedText}`.indexOf(` ${term}`);
  const start = wordOffset >= 0 ? wordOffset : foldedText.indexOf(term);

  if (start >= 0) {
    return { start, end: start + term.length };
  }

  if (filterWithTypo([foldedText], [0], term).length === 0) {
    return null;
  }

  const offsets = typoMatcher.info([0], [foldedText], term).ranges[0] ?? [];

  return { start: Math.min(...offsets), end: Math.max(...offsets) };
}

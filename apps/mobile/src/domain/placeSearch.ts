import type { Place } from '../api/types';
import { sortByPopularity } from './placeSorting';
import { filterWithTypo, foldText, parseQuery, toLowerCaseNfc } from './searchText';

interface SearchEntry {
  place: Place;
  lowerCaseName: string;
  /** Words are separated by one space, and the first is preceded by one. */
  foldedName: string;
}

interface SearchIndex {
  /** Ordered by popularity, which therefore breaks ties between equally good matches. */
  entries: SearchEntry[];
  /** The folded name and town of each entry. */
  foldedTexts: string[];
}

/** Lower is better. */
const MATCH_RANK = { wholeName: 0, namePrefix: 1, wordPrefix: 2, wordPart: 3, town: 4 };

export function buildSearchIndex(places: readonly Place[]): SearchIndex {
  const entries = sortByPopularity(places).map((place) => ({
    place,
    lowerCaseName: toLowerCaseNfc(place.name),
    foldedName: ` ${foldText(place.name).replace(/ +/g, ' ').trim()}`,
  }));

  return {
    entries,
    foldedTexts: entries.map((entry) => `${entry.foldedName} ${foldText(entry.place.town)}`),
  };
}

/**
 * Returns the places whose name or town contains every term of `query`, best match first. If there
 * are none, each term may contain one typo.
 */
export function searchPlaces(index: SearchIndex, query: string): Place[] {
  const readings = parseQuery(query);
  const directMatches = readings.flatMap((terms) => findDirectMatches(index, terms, query));
  const matches =
    directMatches.length > 0
      ? directMatches
      : readings.flatMap((terms) => findTypoMatches(index, terms));

  matches.sort((first, second) => first.rank - second.rank);

  return [...new Set(matches.map((match) => match.place))];
}

interface Match {
  place: Place;
  rank: number;
}

function findDirectMatches(index: SearchIndex, terms: string[], query: string): Match[] {
  const { entries, foldedTexts } = index;
  const typedText = toLowerCaseNfc(query).trim();
  const phrase = ` ${terms.join(' ')}`;
  const [firstTerm = ''] = terms;
  const matches: Match[] = [];

  // This loop runs for every place on every keystroke, so it rejects most of them with one call.
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex += 1) {
    const text = foldedTexts[entryIndex];
    const entry = entries[entryIndex];

    if (entry && text?.includes(firstTerm) && containsAllTerms(text, terms)) {
      // Within a rank, the spelling as typed comes first: "ås" lists Åsa before Asa.
      const spellingPenalty = entry.lowerCaseName.includes(typedText) ? 0 : 0.5;

      matches.push({ place: entry.place, rank: rankMatch(entry, terms, phrase) + spellingPenalty });
    }
  }

  return matches;
}

function containsAllTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

function rankMatch({ foldedName }: SearchEntry, terms: string[], phrase: string): number {
  if (foldedName.startsWith(phrase)) {
    return foldedName === phrase ? MATCH_RANK.wholeName : MATCH_RANK.namePrefix;
  }

  if (foldedName.includes(phrase)) {
    return MATCH_RANK.wordPrefix;
  }

  return containsAllTerms(foldedName, terms) ? MATCH_RANK.wordPart : MATCH_RANK.town;
}

function findTypoMatches({ entries, foldedTexts }: SearchIndex, terms: string[]): Match[] {
  const allIndices = foldedTexts.map((_text, entryIndex) => entryIndex);
  const matchingIndices = filterByAllTerms(foldedTexts, allIndices, terms);
  const matchingEntries = matchingIndices.flatMap((entryIndex) => entries[entryIndex] ?? []);

  const names = matchingEntries.map((entry) => entry.foldedName);
  const nameMatchIndices = new Set(filterByAllTerms(names, [...names.keys()], terms));

  return matchingEntries.map(({ place }, matchIndex) => ({
    place,
    rank: nameMatchIndices.has(matchIndex) ? MATCH_RANK.wordPart : MATCH_RANK.town,
  }));
}

function filterByAllTerms(foldedTexts: string[], indices: number[], terms: string[]): number[] {
  return terms.reduce((remaining, term) => filterWithTypo(foldedTexts, remaining, term), indices);
}

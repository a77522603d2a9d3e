import { splitByMatches } from './searchText';

function markMatches(text, query) {
  return splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Gårdsbutik', 'butik', 'Gårds[butik]'],
  ['Växjö domkyrka', 'vaexjoe', '[Växjö] domkyrka'],
  ['Växjö'.normalize('NFD'), 'xjo', 'Vä[xjö]'],
  ['Hedemora Mora', 'mora', 'Hedemora [Mora]'],
  ['Café Själsö', 'sjal cafe', '[Café] [Själ]sö'],
  ['Smögen brygga', 'smugen', '[Smögen] brygga'],
  ['Göteborg', 'Gothenburg', '[Göteborg]'],
  ['Visby', 'lund', 'Visby'],
  ['🍓 Visby', 'vis', '🍓 [Vis]by'],
])('splits %s by %s into %s', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

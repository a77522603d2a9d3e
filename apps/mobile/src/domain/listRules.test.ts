import { normalizeListName, validateListName } from './listRules';

it.each([
  ['', 'nameEmpty'],
  [' \t\u0085 ', 'nameEmpty'],
  ['x', null],
  ['🍓'.repeat(60), null],
  ['x'.repeat(61), 'nameTooLong'],
])('validates the name %j as %s', (name, expectedError) => {
  expect(validateListName(name, [])).toBe(expectedError);
});

it.each([
  [' summer ', 'Summer'],
  ['O\u0308LAND', 'Öland'],
  ['STRASSE', 'Straße'],
])('treats %j as a duplicate of %j', (name, existingName) => {
  expect(validateListName(name, [{ name: existingName }])).toBe('nameTaken');
});

it('treats letters with and without diacritics as different', () => {
  expect(validateListName('Aland', [{ name: 'Åland' }])).toBeNull();
});

it('removes the characters that the server refuses', () => {
  expect(normalizeListName('West\n\u0000coast 🍓\ud83c')).toBe('West coast 🍓');
});

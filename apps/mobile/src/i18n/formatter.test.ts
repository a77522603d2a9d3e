import { getFormatter } from './formatter';

describe('formatDistance', () => {
  it.each([
    [0.347, '350 m'],
    [0.998, '1.0 km'],
    [8.64, '8.6 km'],
    [9.97, '10 km'],
    [1234.4, '1,234 km'],
  ])('formats %d km as %s', (km, expected) => {
    expect(getFormatter('en').formatDistance(km)).toBe(expected);
  });

  it('uses the decimal separator of the language', () => {
    expect(getFormatter('de').formatDistance(8.64)).toBe('8,6 km');
  });
});

describe('formatDate', () => {
  it('uses the month name of the language', () => {
    expect(getFormatter('sv').formatDate('2027-06-15', 'dayMonth')).toBe('15 juni');
  });
});

import { isInSweden } from './swedenBoundary';

it.each([
  ['Malmö', 55.605, 13.0],
  ['Helsingborg', 56.046, 12.694],
  ['Ven', 55.908, 12.696],
  ['Sydkoster', 58.88, 11.03],
  ['Riksgränsen', 68.427, 18.122],
  ['Haparanda', 65.835, 24.13],
  ['Sandhamn', 59.289, 18.915],
  ['Gotska Sandön', 58.37, 19.25],
])('includes %s', (_name, lat, lon) => {
  expect(isInSweden({ lat, lon })).toBe(true);
});

it.each([
  ['Copenhagen', 55.676, 12.568],
  ['Helsingør', 56.036, 12.612],
  ['Bornholm', 55.28, 14.8],
  ['Oslo', 59.914, 10.752],
  ['Trondheim', 63.43, 10.395],
  ['Narvik', 68.438, 17.427],
  ['Mariehamn', 60.097, 19.935],
  ['Vaasa', 63.096, 21.616],
  ['Amsterdam', 52.368, 4.904],
])('excludes %s', (_name, lat, lon) => {
  expect(isInSweden({ lat, lon })).toBe(false);
});

import { findWaterCrossing } from './waterCrossings';

const POINTS = {
  kalmar: { lat: 56.658, lon: 16.3552 },
  skaggenas: { lat: 56.78, lon: 16.47 },
  oskarshamn: { lat: 57.2646, lon: 16.4484 },
  farjestaden: { lat: 56.6499, lon: 16.4681 },
  morbylanga: { lat: 56.5248, lon: 16.3784 },
  langeJan: { lat: 56.1961, lon: 16.3985 },
  langeErik: { lat: 57.3669, lon: 17.0969 },
  visby: { lat: 57.6348, lon: 18.2948 },
  hoburgen: { lat: 56.9214, lon: 18.1301 },
  ven: { lat: 55.9078, lon: 12.6967 },
  landskrona: { lat: 55.8708, lon: 12.8302 },
};

it.each([
  ['kalmar', 'farjestaden', 'olandBridge'],
  ['morbylanga', 'skaggenas', 'olandBridge'],
  ['oskarshamn', 'langeErik', 'olandBridge'],
  ['oskarshamn', 'visby', 'gotlandFerry'],
  ['hoburgen', 'langeErik', 'gotlandFerry'],
  ['landskrona', 'ven', 'localFerry'],
  ['langeJan', 'langeErik', null],
  ['visby', 'hoburgen', null],
  ['kalmar', 'skaggenas', null],
] as const)('from %s to %s returns %s', (from, to, expectedCrossing) => {
  expect(findWaterCrossing(POINTS[from], POINTS[to])).toBe(expectedCrossing);
});

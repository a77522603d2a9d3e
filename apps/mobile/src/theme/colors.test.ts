import { darkColors, lightColors, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['textSecondary', 'elevated'],
  ['textSecondary', 'fill'],
  ['primary', 'elevated'],
  ['primary', 'primarySoft'],
  ['primary', 'fill'],
  ['onPrimary', 'primary'],
  ['success', 'successSoft'],
  ['warning', 'warningSoft'],
  ['error', 'errorSoft'],
  ['onError', 'error'],
  ['toastAction', 'toast'],
];

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]) {
  const luminances = hexColors.map((color) => computeLuminance(color) + 0.05);

  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s colors', (_name, colors) => {
  it.each(TEXT_PAIRS)('give %s on %s the contrast of WCAG AA', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

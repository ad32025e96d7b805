import { COLORS, TONES } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'error'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, container }) => [foreground, container]),
  ['onPrimary', 'primary'],
  ['background', 'error'],
  ['onSummaryMuted', 'summaryStart'],
];

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('inputBorder on %s has a contrast of at least 3', (name) => {
    expect(getContrastRatio(colors.inputBorder, colors[name])).toBeGreaterThanOrEqual(3);
  });
});

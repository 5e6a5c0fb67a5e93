import { COLORS } from './tokens';
import { TONES } from './tones';

const TEXT_AND_FILL_PAIRS = [
  ...['background', 'surface', 'muted'].flatMap((fill) =>
    ['primary', 'secondary', 'accent', 'danger', 'success'].map((text) => [text, fill]),
  ),
  ...['summary-primary', 'summary-secondary', 'summary-accent'].map((text) => [text, 'summary']),
  ['summary-primary', 'summary-track'],
  ...Object.values(TONES).map(({ color, className }) => [color, className.replace('bg-', '')]),
  ['inverse', 'accent'],
  ['inverse', 'danger'],
  ['primary', 'raised'],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  it.each(TEXT_AND_FILL_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, fill) => {
    const luminances = [colors[text], colors[fill]].map((color) => calculateLuminance(color) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

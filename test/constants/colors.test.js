import { darkColors, lightColors, statusColors } from '@/constants/colors';

const MIN_CONTRAST_RATIO = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'raisedSurface',
    'inputBackground',
    'primaryContainer',
    'errorContainer',
  ],
  textSecondary: ['background', 'surface', 'inputBackground'],
  primary: ['background', 'surface', 'primaryContainer'],
  error: ['background', 'surface', 'errorContainer'],
  warning: ['surface'],
  onPrimary: ['primary'],
  onHeader: ['header'],
  result: ['header'],
  onAccent: ['result', 'summary', 'accentButton'],
  onAccentSecondary: ['result', 'summary'],
  onInverseSurface: ['inverseSurface'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has enough contrast', (textColor, background) => {
    expect(calculateContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

test.each(Object.entries(statusColors))(
  'the %s badge has enough contrast',
  (_status, { text, background }) => {
    expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

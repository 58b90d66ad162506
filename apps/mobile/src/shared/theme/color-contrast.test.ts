import { coverColors, darkColors, lightColors, skylineColors } from '@firsthand/design-tokens';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACE_NAMES = [
  'background',
  'surface',
  'surfaceMuted',
  'primaryMuted',
  'accentMuted',
  'dangerMuted',
];
const BODY_TEXT_NAMES = [
  'text',
  'textSecondary',
  'textTertiary',
  'primary',
  'accentText',
  'danger',
];
const HERO_TEXT_NAMES = ['heroText', 'heroTextSecondary', 'heroLabel'];
const TOKEN_PAIRS = [
  ...BODY_TEXT_NAMES.flatMap((text) => SURFACE_NAMES.map((surface) => [text, surface])),
  ...HERO_TEXT_NAMES.map((text) => [text, 'heroBackground']),
  ['heroAccent', 'heroBackground'],
  ['onPrimary', 'primary'],
  ['onHeroButton', 'heroButton'],
];
const SKYLINE_COLORS = Object.values(skylineColors).flatMap(Object.values);
const SKY_TOP_COLORS = Object.values(skylineColors).map(({ skyTop }) => skyTop);

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(color, otherColor) {
  const luminances = [getLuminance(color), getLuminance(otherColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference ratio for grey on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text token is readable on its backgrounds in the %s theme', (_theme, colors) => {
  const lowContrastPairs = TOKEN_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastPairs).toEqual([]);
});

// heroLabel is an overline, which stands at the top of the sky.
test.each([
  ['heroText', SKYLINE_COLORS],
  ['heroTextSecondary', SKYLINE_COLORS],
  ['heroLabel', SKY_TOP_COLORS],
])('%s is readable on the covers and the skyline', (textName, skyColors) => {
  const lowContrastColors = [...Object.values(coverColors), ...skyColors].filter(
    (color) => getContrastRatio(lightColors[textName], color) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastColors).toEqual([]);
});

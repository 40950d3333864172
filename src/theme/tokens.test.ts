import { badgeColors, darkPalette, lightPalette, navy, type Palette } from './tokens';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(foreground: string, background: string) {
  const [darker, lighter] = [getLuminance(foreground), getLuminance(background)].sort(
    (left, right) => left - right,
  );
  return (lighter! + 0.05) / (darker! + 0.05);
}

function listPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

function listTextPairs(palette: Palette) {
  const tones = Object.values(palette.tones);
  const textColors = [
    palette.text,
    palette.textSecondary,
    palette.primary,
    ...tones.map((tone) => tone.foreground),
  ];
  return [
    ...listPairs(textColors, [palette.background, palette.surface]),
    ...tones.flatMap((tone) => listPairs([tone.foreground, palette.text], [tone.background])),
    [palette.onPrimary, palette.primary] as const,
  ];
}

const navyBackgrounds = [navy.gradientStart, navy.gradientEnd];

test.each([
  ...listTextPairs(lightPalette),
  ...listTextPairs(darkPalette),
  ...listPairs([navy.text, navy.textSecondary, ...Object.values(navy.ring)], navyBackgrounds),
  [badgeColors.foreground, badgeColors.background] as const,
])('text %s on %s has a contrast of at least 4.5', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test.each(
  [lightPalette, darkPalette].flatMap((palette) =>
    listPairs([palette.inputBorder], [palette.surface, palette.background]),
  ),
)('input border %s on %s has a contrast of at least 3', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(3);
});

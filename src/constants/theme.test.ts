import { describe, expect, it } from 'vitest';

import { AVATAR_COLORS, COLORS, SKY_STYLES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES_BY_TEXT_COLOR = {
  text: ['page', 'card', 'inset', 'windArea', 'warningSurface'],
  textSecondary: ['page', 'card', 'inset'],
  link: ['page', 'card', 'inset'],
  warning: ['page', 'card'],
  onAccent: ['accent'],
  onTabBar: ['tabBar'],
  accent: ['tabBar'],
  onWarning: ['warning'],
  onFair: ['fair'],
  onGood: ['good'],
  onGreat: ['great'],
  onEpic: ['epic'],
};
const COLOR_PAIRS = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([textColor, surfaces]) =>
  surfaces.map((surface) => [textColor, surface]),
);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('keeps %s legible on %s', (textColor, surface) => {
    expect(computeContrast(colors[textColor], colors[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

it.each(Object.entries(SKY_STYLES))(
  'keeps a title legible on the %s sky',
  (_sky, { color, scheme }) => {
    expect(computeContrast(COLORS[scheme].text, color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);

it.each(AVATAR_COLORS)('keeps an initial legible on the avatar colour %s', (color) => {
  expect(computeContrast(COLORS.light.onAccent, color)).toBeGreaterThan(8);
});

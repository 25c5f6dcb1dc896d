import get from 'lodash/get';

import { darkColors, lightColors } from './colors';

const SURFACES = ['background', 'card', 'inset', 'selectedFill'];
const STATUSES = Object.keys(lightColors.status);

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'action'].flatMap((color) =>
    SURFACES.map((surface) => [color, surface]),
  ),
  ...STATUSES.map((status) => [`status.${status}.text`, `status.${status}.fill`]),
  ['error', 'background'],
  ['error', 'card'],
  ['onAction', 'action'],
  ['action', 'status.negative.fill'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'background'],
  ['outline', 'card'],
  ...STATUSES.map((status) => [`status.${status}.marker`, 'card']),
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  function calculateContrast(...tokenPaths: string[]) {
    const luminances = tokenPaths.map((path) => calculateLuminance(get(colors, path)) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (color, surface) => {
    expect(calculateContrast(color, surface)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('%s on %s reaches 3:1', (color, surface) => {
    expect(calculateContrast(color, surface)).toBeGreaterThanOrEqual(3);
  });
});

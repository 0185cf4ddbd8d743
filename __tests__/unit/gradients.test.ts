import {palettes, welcome} from '../../src/theme/tokens';

// WCAG's formulas. axe cannot judge text that lies on a gradient.
function luminance(hex: string): number {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(ink: string, ground: string): boolean {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio) >= 4.5;
}

test.each([
  ['Welcome', palettes.light.onFill, welcome.gradient],
  ['light tiles', palettes.light.heading, Object.values(palettes.light.gradients).flat()],
  ['dark tiles', palettes.dark.heading, Object.values(palettes.dark.gradients).flat()],
])('text keeps a contrast of 4.5 on every colour of %s', (_, ink, grounds) => {
  expect(grounds.filter(ground => !isReadable(ink, ground))).toEqual([]);
});

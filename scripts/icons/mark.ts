// The brand mark, as the icons and launch screens need it.
import {brandMark} from '../../src/theme/brandMark';
import {fills, palettes, welcome} from '../../src/theme/tokens';

export const mark = {...brandMark, color: palettes.light.onFill};

/** From the header's colour at the top left to Welcome's at the bottom right. */
export const backdrop = {from: fills.brand, to: welcome.gradient[1] ?? fills.brand};

/** The square canvas, in grid units, on which the mark takes `share` of the width. */
export function canvasFor(share: number) {
  const margin = Math.round((mark.grid / share - mark.grid) / 2);
  return {side: mark.grid + 2 * margin, margin};
}

const CORNERS = {square: '0', rounded: '22%', circle: '50%'};

/** The mark on a backdrop of the given shape, or on nothing. */
export function markSvg(share: number, shape?: keyof typeof CORNERS): string {
  const {side, margin} = canvasFor(share);
  const ground = shape
    ? `
  <linearGradient id="backdrop" x2="1" y2="1">
    <stop stop-color="${backdrop.from}"/>
    <stop offset="1" stop-color="${backdrop.to}"/>
  </linearGradient>
  <rect width="100%" height="100%" rx="${CORNERS[shape]}" fill="url(#backdrop)"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${ground}
  <g transform="translate(${margin} ${margin})" stroke-linecap="round" stroke-linejoin="round">
    <path d="${mark.lines}" fill="none" stroke="${mark.color}" stroke-width="${mark.lineWidth}"/>
    <path d="${mark.dot}" fill="${mark.color}"/>
  </g>
</svg>
`;
}

/** By path: a text file, or a drawing to save as a square PNG. */
export type IconFiles = Record<string, string | {svg: string; pixels: number}>;

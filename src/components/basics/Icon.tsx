import {Glyph} from '../../device/Glyph';
import type glyphs from '../../device/glyphs.json';

export type IconName = keyof typeof glyphs;

/** Always decoration: the control or text beside it carries the label. */
export function Icon({name, color, size = 24}: {name: IconName; color: string; size?: number}) {
  // Its place is held, so that nothing moves when a browser has the font.
  const square = {width: size, lineHeight: size};
  return <Glyph name={name} color={color} size={size} style={square} aria-hidden />;
}

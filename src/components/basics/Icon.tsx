import {createIconSet} from '@react-native-vector-icons/common';
import glyphs from './glyphs.json';

/** To use another Material Design icon, name it and run `npx tsx scripts/icons/glyphs.ts`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/** Always decoration: the control or text beside it carries the label. */
export function Icon({name, color, size = 24}: {name: IconName; color: string; size?: number}) {
  return <Glyph name={name} color={color} size={size} aria-hidden />;
}

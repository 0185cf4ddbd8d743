import {createIconSet} from '@react-native-vector-icons/common';
import glyphs from './glyphs.json';

/** Knows only the icons in use: the font's 7,000 names would all be read before the balance. */
export const Glyph = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

import {type ImageStyle, StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import {usePalette} from './appearance';
import type {Palette} from './tokens';

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<
  const Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (palette: Palette) => Sheet) {
  const sheets = new Map<Palette, Sheet>();
  return function useSheet(): Sheet {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? (StyleSheet.create(build(palette)) as Sheet);
    sheets.set(palette, sheet);
    return sheet;
  };
}

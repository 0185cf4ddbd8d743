import {StyleSheet, Text, type TextProps} from 'react-native';
import glyphs from './glyphs.json';

type GlyphProps = TextProps & {name: keyof typeof glyphs; size: number; color: string};

/** The page loads the font, so the icon library's search for a native loader would only slow a launch. */
export function Glyph({name, size: fontSize, color, style, ...rest}: GlyphProps) {
  return (
    <Text selectable={false} style={[styles.glyph, {fontSize, color}, style]} {...rest}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({glyph: {fontFamily: 'MaterialDesignIcons'}});

import {themedStyles} from '../../theme/themedStyles';
import {type Palette, space, typeScale} from '../../theme/tokens';

export const useHelpStyles = themedStyles(() => ({
  wide: {flexGrow: 1},
}));

export function articleStyles(palette: Palette) {
  const heading = {color: palette.heading, marginTop: space.lg, marginBottom: space.xs};
  const cell = {
    flex: 1,
    padding: 6,
    fontSize: 14,
    lineHeight: 20,
    borderBottomWidth: 1,
    borderBottomColor: palette.track,
  };
  return {
    base: {...typeScale.body, lineHeight: 24, color: palette.body},
    tags: {
      h2: {...typeScale.heading, ...heading},
      h3: {...typeScale.strong, ...heading},
      h4: {...typeScale.strong, ...heading},
      p: {marginVertical: 6},
      li: {marginBottom: space.xs},
      ul: {marginVertical: 6, paddingLeft: space.xl},
      ol: {marginVertical: 6, paddingLeft: space.xxl},
      a: {color: palette.link, textDecorationColor: palette.link},
      strong: {color: palette.heading},
      th: {...cell, color: palette.heading, backgroundColor: palette.inset},
      td: cell,
    },
  };
}

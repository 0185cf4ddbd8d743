import {enlarge} from '../../theme/textSize';
import {type Palette, radius, space, typeScale} from '../../theme/tokens';

export function articleStyles(palette: Palette, growth: number) {
  const heading = {color: palette.heading, marginTop: space.lg, marginBottom: space.xs};
  const cell = {
    flex: 1,
    padding: 6,
    ...enlarge(typeScale.small, growth),
    borderBottomWidth: 1,
    borderBottomColor: palette.track,
  };
  return {
    base: {...enlarge({...typeScale.body, lineHeight: 24}, growth), color: palette.body},
    tags: {
      h2: {...enlarge(typeScale.heading, growth), ...heading},
      h3: {...enlarge(typeScale.strong, growth), ...heading},
      h4: {...enlarge(typeScale.strong, growth), ...heading},
      p: {marginVertical: 6},
      li: {marginBottom: space.xs},
      ul: {marginVertical: 6, paddingLeft: space.xl},
      ol: {marginVertical: 6, paddingLeft: space.xxl},
      a: {color: palette.link, textDecorationColor: palette.link},
      figure: {marginHorizontal: 0, marginVertical: space.sm},
      blockquote: {
        marginHorizontal: 0,
        marginVertical: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: palette.callouts.warning.border,
        backgroundColor: palette.callouts.warning.fill,
        color: palette.callouts.warning.text,
        ...enlarge(typeScale.small, growth),
      },
      strong: {color: palette.heading},
      th: {
        ...cell,
        fontWeight: typeScale.heading.fontWeight,
        color: palette.heading,
        backgroundColor: palette.inset,
      },
      td: cell,
    },
  };
}

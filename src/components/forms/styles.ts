import {themedStyles} from '../../theme/themedStyles';
import {fills, radius, space, welcome} from '../../theme/tokens';

export const useFormStyles = themedStyles(palette => ({
  box: {
    paddingLeft: space.md,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  focused: {borderColor: palette.link},
  invalid: {borderColor: palette.bad},
  glass: {borderColor: welcome.glassBorder, backgroundColor: welcome.glass},
  glassFocused: {borderColor: palette.onFill},
  // The box shows focus, so the browser's own outline would be a second one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingRight: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: {minHeight: 60, fontWeight: '700'},
  multiline: {minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top'},
  glassError: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    overflow: 'hidden',
    color: palette.callouts.bad.text,
    backgroundColor: palette.callouts.bad.fill,
  },
  pills: {flexWrap: 'wrap', gap: 6, maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.surface,
  },
  chosenPill: {borderColor: fills.general, backgroundColor: fills.general},
  toggle: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  toggleWords: {flex: 1},
}));

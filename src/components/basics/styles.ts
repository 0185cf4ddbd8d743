import {Platform} from 'react-native';
import {themedStyles} from '../../theme/themedStyles';
import {fills, radius, space, TARGET} from '../../theme/tokens';

export const useBasicStyles = themedStyles(palette => ({
  target: {minHeight: TARGET, minWidth: TARGET},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
  center: {alignItems: 'center', justifyContent: 'center'},
  grow: {flex: 1},
  shrink: {flexShrink: 1},
  copy: {
    maxWidth: '100%',
    textAlign: 'left',
    fontFamily: Platform.select({web: 'Roboto, "Helvetica Neue", Helvetica, Arial, sans-serif'}),
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap', justifyContent: 'space-between'},
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  compactButton: {flexDirection: 'column', paddingVertical: 0},
  sharing: {flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: space.sm},
  map: {
    height: 200,
    borderRadius: radius.card,
    backgroundColor: palette.selected,
    overflow: 'hidden',
  },
  pin: {
    position: 'absolute',
    width: 32,
    height: 32,
    margin: -16,
    borderRadius: radius.pill,
    backgroundColor: fills.brand,
  },
  badge: {paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.control},
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
  bar: {height: 10, borderRadius: radius.pill},
}));

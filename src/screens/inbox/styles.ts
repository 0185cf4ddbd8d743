import {themedStyles} from '../../theme/themedStyles';
import {badgeColors, radius, space} from '../../theme/tokens';

export const useInboxStyles = themedStyles(palette => ({
  bell: {alignItems: 'center', justifyContent: 'center'},
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: badgeColors.warning.fill,
  },
  countText: {color: badgeColors.warning.text},
  unread: {borderLeftWidth: 4, borderLeftColor: palette.link, backgroundColor: palette.selected},
  dot: {width: 10, height: 10, borderRadius: radius.pill, backgroundColor: palette.link},
}));

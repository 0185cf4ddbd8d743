import {themedStyles} from '../../theme/themedStyles';
import {CONTENT_WIDTH, fills, radius, space} from '../../theme/tokens';

export const useChatStyles = themedStyles(palette => ({
  fill: {flex: 1},
  page: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.sm,
  },
  thread: {gap: space.sm},
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  own: {alignSelf: 'flex-end', borderColor: fills.general, backgroundColor: fills.general},
  composer: {alignItems: 'flex-end'},
}));

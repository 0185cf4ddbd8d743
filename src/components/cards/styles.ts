import {StyleSheet} from 'react-native';
import {themedStyles} from '../../theme/themedStyles';
import {radius, space, TARGET} from '../../theme/tokens';

export const useCardStyles = themedStyles(palette => ({
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.shadow,
  },
  form: {gap: space.md},
  gradient: {padding: space.lg, gap: space.sm, borderRadius: radius.card},
  tile: {flexGrow: 1, flexBasis: '100%', borderRadius: radius.card, boxShadow: palette.shadow},
  pairedTile: {flexBasis: '40%'},
  tileFace: {flexGrow: 1, justifyContent: 'center'},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  row: {minHeight: TARGET, justifyContent: 'center', paddingVertical: space.sm},
  hairline: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.track},
  rowLabel: {flexGrow: 1, flexShrink: 1},
  markAtEnd: {justifyContent: 'flex-end'},
  rowValue: {flexShrink: 1, marginLeft: 'auto', textAlign: 'right'},
  total: {padding: space.md, borderRadius: radius.control, backgroundColor: palette.inset},
  callout: {padding: space.lg, gap: space.md, borderRadius: radius.card, borderWidth: 1},
  option: {paddingVertical: space.md},
  edged: {borderLeftWidth: 4},
}));

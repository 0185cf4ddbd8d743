import {themedStyles} from '../../../theme/themedStyles';
import {radius, space} from '../../../theme/tokens';

export const usePaymentStyles = themedStyles(palette => ({
  choice: {
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  chosen: {borderColor: palette.link, backgroundColor: palette.selected},
  methodActions: {justifyContent: 'flex-end', margin: -space.sm},
  outcome: {alignItems: 'center', paddingVertical: space.sm},
}));

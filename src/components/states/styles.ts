import {themedStyles} from '../../theme/themedStyles';
import {space} from '../../theme/tokens';

export const useStateStyles = themedStyles(palette => ({
  state: {alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg},
  crash: {flex: 1, justifyContent: 'center', backgroundColor: palette.background},
}));

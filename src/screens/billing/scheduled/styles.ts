import {themedStyles} from '../../../theme/themedStyles';
import {fills, radius, space} from '../../../theme/tokens';

export const useSchedulingStyles = themedStyles(palette => ({
  when: {marginTop: space.sm},
  // It reaches into the sheet's margins, so that each day is 44 wide on the narrowest phone.
  frame: {marginHorizontal: space.xs - space.xl},
  calendar: {paddingLeft: 0, paddingRight: 0},
  monthLine: {justifyContent: 'space-between'},
  arrow: {alignItems: 'center', justifyContent: 'center'},
  weekday: {flex: 1},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    // The library leaves 7 above and below each week.
    marginVertical: -6,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dueDay: {borderColor: palette.callouts.warning.border},
  chosenDay: {backgroundColor: fills.general},
}));

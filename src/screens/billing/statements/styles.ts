import {themedStyles} from '../../../theme/themedStyles';
import {radius, space} from '../../../theme/tokens';

export const useBillStyles = themedStyles(palette => ({
  parts: {
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.track,
  },
  question: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.inset,
  },
  month: {paddingVertical: space.sm},
  legend: {justifyContent: 'flex-start'},
  barFigure: {textAlign: 'right'},
  barSpace: {flex: 1},
  bar: {height: 10, borderRadius: 5},
  swatch: {width: space.xl},
  billed: {backgroundColor: palette.bars.general},
  // Thinner, so that colour is not all that tells it from the other.
  paid: {height: 6, backgroundColor: palette.good},
}));

import {themedStyles} from '../../theme/themedStyles';
import {CONTENT_WIDTH, radius, space} from '../../theme/tokens';

const OVERLAP = 20;
const centered = {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center'} as const;

export const useFrameStyles = themedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  fill: {flex: 1},
  header: {
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: palette.bar,
  },
  headerUnderCard: {paddingBottom: space.xl + OVERLAP, marginBottom: -OVERLAP},
  headerLine: {...centered, paddingHorizontal: space.lg},
  headerLineWithBack: {paddingLeft: space.sm},
  // It is not a control, so its focus needs no ring.
  title: {maxWidth: '100%', outlineWidth: 0, outlineStyle: 'solid'},
  content: {...centered, padding: space.lg, gap: space.md},
  contentOverHeader: {paddingTop: 0},
  actionBar: {backgroundColor: palette.bar},
  actions: {
    ...centered,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    padding: space.xs,
  },
  action: {columnGap: 6, paddingHorizontal: 6},
  status: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.callouts.warning.fill,
  },
  statusText: {color: palette.callouts.warning.text},
  scrim: {position: 'absolute', inset: 0, backgroundColor: palette.scrim},
  sheetPlace: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    ...centered,
    maxHeight: '90%',
    borderTopLeftRadius: radius.modal,
    borderTopRightRadius: radius.modal,
    backgroundColor: palette.surface,
  },
  sheetContent: {padding: space.xl, paddingBottom: space.md, gap: space.md},
  sheetButtons: {
    padding: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  menu: {
    flex: 1,
    width: '80%',
    maxWidth: 360,
    alignSelf: 'flex-end',
    backgroundColor: palette.surface,
  },
  wideMenu: {width: '100%'},
  menuContent: {paddingHorizontal: space.xl, paddingVertical: space.md},
  menuLabel: {flexShrink: 1},
  menuItem: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
}));

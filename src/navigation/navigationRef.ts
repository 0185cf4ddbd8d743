import {CommonActions, createNavigationContainerRef} from '@react-navigation/native';
import type {NoticeLink} from '#common/notifications';
import type {RouteTable} from './routes';

export const navigationRef = createNavigationContainerRef<RouteTable>();

/** False for a screen that a newer server names and this version of the app lacks. */
export const canOpen = ({screen}: NoticeLink): boolean =>
  navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes(screen));

/** Opens a screen named by data: a notice, a guide's link or the menu. */
export function openLink(link: NoticeLink): void {
  if (canOpen(link)) {
    navigationRef.dispatch(CommonActions.navigate(link.screen, link.params, {pop: true}));
  }
}

import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccountBlock, useHome} from '../api/home';
import {ScreenPlace} from '../components/basics/screenPlace';
import {OpenMenu} from '../components/frame/ActionBar';
import {openedPath} from '../device/openedPath';
import {awaitLink} from '../navigation/awaitedLink';
import {Navigation, type RouteProps} from '../navigation/routes';
import {HomeScreen} from '../screens/home/HomeScreen';

const PLACE = {isCurrent: false};
const ROUTE = {key: 'Home', name: 'Home'} as const;

export type Touch = 'none' | 'down' | 'lifted';

interface EarlyHomeProps {
  /** The balance has been painted, or there is none to paint. */
  onDone(): void;
  onTouchChange(touch: Touch): void;
  onMenu(): void;
}

/** The saved Home, until the navigator draws it again with the other domains' tiles below. */
export function EarlyHome({onDone, onTouchChange, onMenu}: EarlyHomeProps) {
  const isSaved = useHome().data !== undefined;
  const isShown = !useAccountBlock() && isSaved && (openedPath ?? '/') === '/';

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (isShown) {
      requestAnimationFrame(() => setTimeout(() => finish()));
    } else {
      finish();
    }
  }, [isShown]);

  const press = () => onTouchChange('down');
  const lift = () => onTouchChange('lifted');

  function openMenu() {
    onMenu();
    onTouchChange('none');
  }

  // Home only ever leads onward, and a tap is kept until the navigator can follow it.
  const navigation = {
    navigate(screen: string, params?: Record<string, string>) {
      awaitLink({screen, params});
      onTouchChange('none');
    },
  } as RouteProps<'Home'>['navigation'];

  return isShown ? (
    <View
      style={styles.fill}
      onTouchStart={press}
      onTouchEnd={lift}
      onTouchCancel={lift}
      onPointerDown={press}
      onPointerUp={lift}
      onPointerLeave={lift}>
      <OpenMenu value={openMenu}>
        <Navigation value={navigation}>
          <ScreenPlace value={PLACE}>
            <HomeScreen navigation={navigation} route={ROUTE} />
          </ScreenPlace>
        </Navigation>
      </OpenMenu>
    </View>
  ) : null;
}

const styles = StyleSheet.create({fill: {flex: 1}});

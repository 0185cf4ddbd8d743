import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRoomForText} from '../../theme/textSize';
import {type Action, Button} from '../basics/Button';
import {useFrameStyles} from './styles';

/** Opens the menu. A guest has none. */
export const OpenMenu = createContext<(() => void) | null>(null);

const ROOM_FOR_LABELS_BESIDE_ICONS = 370;

export function ActionBar({actions}: {actions: Action[]}) {
  const styles = useFrameStyles();
  const openMenu = useContext(OpenMenu);
  const paddingBottom = useSafeAreaInsets().bottom;
  const compact = useRoomForText() < ROOM_FOR_LABELS_BESIDE_ICONS;
  const all: Action[] = openMenu
    ? [{label: 'Menu', icon: 'menu', onPress: openMenu}, ...actions]
    : actions;
  return (
    <View style={[all.length > 0 && styles.actionBar, {paddingBottom}]}>
      {all.length > 0 && (
        <View style={styles.actions}>
          {all.map(action => (
            <Button
              key={action.label}
              look="whiteLink"
              compact={compact}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

import {createContext, useContext} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type Action, Button} from '../basics/Button';
import {useFrameStyles} from './styles';

/** Opens the menu. A guest has none. */
export const OpenMenu = createContext<(() => void) | null>(null);

export function ActionBar({actions}: {actions: Action[]}) {
  const styles = useFrameStyles();
  const openMenu = useContext(OpenMenu);
  const paddingBottom = useSafeAreaInsets().bottom;
  const all: Action[] = openMenu
    ? [{label: 'Menu', icon: 'menu', onPress: openMenu}, ...actions]
    : actions;
  return (
    <View style={[all.length > 0 && styles.actionBar, {paddingBottom}]}>
      {all.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.actions}>
          {all.map(action => (
            <Button key={action.label} look="whiteLink" style={styles.action} {...action} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

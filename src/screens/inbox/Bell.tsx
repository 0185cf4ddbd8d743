import {View} from 'react-native';
import {Copy} from '../../components/basics/Copy';
import {Icon} from '../../components/basics/Icon';
import {Tappable} from '../../components/basics/Tappable';
import {useNav} from '../../navigation/routes';
import {usePalette} from '../../theme/appearance';
import {useInboxStyles} from './styles';

export function Bell({unreadCount}: {unreadCount: number}) {
  const navigation = useNav();
  const styles = useInboxStyles();
  return (
    <Tappable
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.bell}>
      <Icon name="bell-outline" color={usePalette().onFill} size={28} />
      {unreadCount > 0 && (
        <View style={styles.count}>
          <Copy centered kind="caption" maxFontSizeMultiplier={1} style={styles.countText}>
            {unreadCount > 9 ? '9+' : unreadCount}
          </Copy>
        </View>
      )}
    </Tappable>
  );
}

import {useEffect, useState} from 'react';
import {Animated, Platform, ScrollView, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useChooseScheme, usePalette} from '../../theme/appearance';
import {useRoomForText} from '../../theme/textSize';
import {useReducedMotion} from '../../theme/useReducedMotion';
import {type Action, IconButton} from '../basics/Button';
import {Copy, Heading} from '../basics/Copy';
import {Icon} from '../basics/Icon';
import {Line} from '../basics/Layout';
import {Tappable} from '../basics/Tappable';
import {Toggle} from '../forms/Toggle';
import {Overlay} from './Overlay';
import {useFrameStyles} from './styles';

const SLIDE_DISTANCE = 320;
const ROOM_BESIDE_MENU = 240;

function MenuItem({label, icon, onPress, ink}: Action & {ink?: 'bad'}) {
  const styles = useFrameStyles();
  const palette = usePalette();
  return (
    <Tappable label={label} onPress={onPress} style={styles.menuItem}>
      {icon && <Icon name={icon} color={palette[ink ?? 'link']} />}
      <Copy kind="strong" ink={ink} style={styles.menuLabel}>
        {label}
      </Copy>
    </Tappable>
  );
}

interface SideMenuProps {
  destinations: Action[];
  onSignOut(): void;
  onClose(): void;
}

export function SideMenu({destinations, onSignOut, onClose}: SideMenuProps) {
  const styles = useFrameStyles();
  const palette = usePalette();
  const chooseScheme = useChooseScheme();
  const {top: paddingTop, bottom: paddingBottom} = useSafeAreaInsets();
  const isWide = useRoomForText() < ROOM_BESIDE_MENU;
  const still = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(still ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: 180,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateX]);

  return (
    <Overlay label="Menu" onClose={onClose}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.menu,
          isWide && styles.wideMenu,
          {paddingTop, paddingBottom, transform: [{translateX}]},
        ]}>
        <ScrollView contentContainerStyle={styles.menuContent}>
          <Line wrap>
            <Heading kind="figure">Menu</Heading>
            <IconButton label="Close menu" icon="close" color={palette.heading} onPress={onClose} />
          </Line>
          {destinations.map(destination => (
            <MenuItem key={destination.label} {...destination} />
          ))}
          <Divider />
          <Toggle
            role="switch"
            label="Dark theme"
            checked={palette.dark}
            onChange={dark => chooseScheme(dark ? 'dark' : 'light')}
          />
        </ScrollView>
        <Divider />
        <View style={styles.menuContent}>
          <MenuItem label="Sign out" icon="logout" ink="bad" onPress={onSignOut} />
        </View>
      </Animated.View>
    </Overlay>
  );
}

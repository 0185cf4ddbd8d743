import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../../theme/appearance';
import {space} from '../../theme/tokens';
import {IconButton} from '../basics/Button';
import {Copy} from '../basics/Copy';
import {Column, Line} from '../basics/Layout';
import {useScreenPlace} from '../basics/screenPlace';
import {ScreenTitle} from './ScreenTitle';
import {useFrameStyles} from './styles';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A badge or an icon button, on the right. */
  accessory?: ReactNode;
  /** Lets the first card overlap the header. */
  overlap?: boolean;
}

export function BackButton() {
  const {goBack} = useScreenPlace();
  const {onFill} = usePalette();
  return goBack ? (
    <IconButton label="Back" icon="arrow-left" color={onFill} onPress={goBack} />
  ) : null;
}

export function Header({title, subtitle, accessory, overlap}: HeaderProps) {
  const styles = useFrameStyles();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  return (
    <View style={[styles.header, overlap && styles.headerUnderCard, {paddingTop}]}>
      <Line
        gap="xs"
        style={[styles.headerLine, useScreenPlace().goBack && styles.headerLineWithBack]}>
        <BackButton />
        <Column grow gap="none">
          <ScreenTitle title={title} />
          {subtitle ? <Copy ink="onFillMuted">{subtitle}</Copy> : null}
        </Column>
        {accessory}
      </Line>
    </View>
  );
}

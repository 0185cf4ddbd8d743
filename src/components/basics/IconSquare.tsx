import {View} from 'react-native';
import {usePalette} from '../../theme/appearance';
import {type Fill, fills, radius} from '../../theme/tokens';
import {Icon, type IconName} from './Icon';
import {useBasicStyles} from './styles';

interface IconSquareProps {
  icon: IconName;
  fill?: Fill;
  size?: number;
  round?: boolean;
}

export function IconSquare({icon, fill = 'brand', size = 44, round}: IconSquareProps) {
  const styles = useBasicStyles();
  const borderRadius = round ? radius.pill : radius.control;
  return (
    <View
      style={[
        styles.center,
        {width: size, height: size, borderRadius, backgroundColor: fills[fill]},
      ]}>
      <Icon name={icon} color={usePalette().onFill} size={size * 0.55} />
    </View>
  );
}

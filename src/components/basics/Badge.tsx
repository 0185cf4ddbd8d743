import {View} from 'react-native';
import {badgeColors} from '../../theme/tokens';
import {Copy} from './Copy';
import {useBasicStyles} from './styles';

export interface BadgeProps {
  label: string;
  tone: keyof typeof badgeColors;
}

export function Badge({label, tone}: BadgeProps) {
  const styles = useBasicStyles();
  const {fill, text} = badgeColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      <Copy kind="caption" style={{color: text}}>
        {label}
      </Copy>
    </View>
  );
}

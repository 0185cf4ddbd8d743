import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {useBasicStyles} from './styles';

interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44-point target and a pressed look. */
export function Tappable({label, style, disabled, role = 'button', ...rest}: TappableProps) {
  const styles = useBasicStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

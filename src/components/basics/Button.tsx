import type {StyleProp, ViewStyle} from 'react-native';
import {usePalette} from '../../theme/appearance';
import {useTextScale} from '../../theme/textSize';
import {fills, type Palette, welcome} from '../../theme/tokens';
import {Copy} from './Copy';
import {Icon, type IconName} from './Icon';
import {Line} from './Layout';
import {Spinner} from './Spinner';
import {useBasicStyles} from './styles';
import {Tappable} from './Tappable';

/** Something that the subscriber can do, wherever it is shown. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
  disabled?: boolean;
  busy?: boolean;
}

const CLEAR = 'transparent';

const looksIn = ({onFill, link, bad}: Palette) => ({
  general: {fill: fills.general, edge: CLEAR, ink: onFill},
  confirm: {fill: fills.confirm, edge: CLEAR, ink: onFill},
  destroy: {fill: fills.destroy, edge: CLEAR, ink: onFill},
  outline: {fill: CLEAR, edge: link, ink: link},
  link: {fill: CLEAR, edge: CLEAR, ink: link},
  destroyLink: {fill: CLEAR, edge: CLEAR, ink: bad},
  // These three sit on the welcome gradient.
  white: {fill: onFill, edge: CLEAR, ink: welcome.buttonText},
  glass: {fill: welcome.glass, edge: welcome.glassBorder, ink: onFill},
  whiteLink: {fill: CLEAR, edge: CLEAR, ink: onFill},
});

export interface ButtonProps extends Action {
  look?: keyof ReturnType<typeof looksIn>;
  /** For a screen reader, when the visible label is not enough by itself. */
  spokenLabel?: string;
  /** Puts a small label under the icon. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  icon,
  onPress,
  disabled,
  busy,
  look = 'general',
  compact,
  style,
}: ButtonProps) {
  const styles = useBasicStyles();
  const {fill, edge, ink} = looksIn(usePalette())[look];
  // Large text would split a phone number at a hyphen, but for a word joiner.
  const words = useTextScale() > 1 ? label.replace(/-/g, '-\u2060') : label;
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compactButton,
        {backgroundColor: fill, borderColor: edge},
        style,
      ]}>
      {busy ? (
        <Spinner size={18} color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Copy kind={compact ? 'caption' : 'strong'} centered style={[styles.shrink, {color: ink}]}>
        {words}
      </Copy>
    </Tappable>
  );
}

/** Buttons that share a line, or take one each when their labels need it. */
export function ButtonRow({buttons}: {buttons: (ButtonProps | false)[]}) {
  const {sharing} = useBasicStyles();
  return (
    <Line wrap>
      {buttons.map(button => button && <Button key={button.label} style={sharing} {...button} />)}
    </Line>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
}: Action & {icon: IconName; color: string}) {
  const styles = useBasicStyles();
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.center}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

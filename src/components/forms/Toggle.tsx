import {usePalette} from '../../theme/appearance';
import {Copy} from '../basics/Copy';
import {Icon} from '../basics/Icon';
import {Tappable} from '../basics/Tappable';
import {ItemLine} from '../cards/ItemLine';
import {useFormStyles} from './styles';

interface ToggleProps {
  role: 'checkbox' | 'switch';
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** A checkbox or a switch whose whole row is the target. */
export function Toggle({role, label, detail, checked, disabled, onChange}: ToggleProps) {
  const styles = useFormStyles();
  const palette = usePalette();
  const color = checked ? palette.link : palette.inputBorder;
  return (
    <Tappable
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.toggle}>
      {role === 'checkbox' && (
        <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={color} />
      )}
      <ItemLine
        style={styles.toggleWords}
        mark={
          role === 'switch' && (
            <Icon
              name={checked ? 'toggle-switch' : 'toggle-switch-off-outline'}
              color={color}
              size={44}
            />
          )
        }>
        <Copy ink="heading">{label}</Copy>
        {detail ? <Copy kind="small">{detail}</Copy> : null}
      </ItemLine>
    </Tappable>
  );
}

import type {ReactNode} from 'react';
import {usePalette} from '../../theme/appearance';
import {type Fill, fills} from '../../theme/tokens';
import type {Action} from '../basics/Button';
import {Copy} from '../basics/Copy';
import {Icon} from '../basics/Icon';
import {IconSquare} from '../basics/IconSquare';
import {Tappable} from '../basics/Tappable';
import {ItemLine} from './ItemLine';
import {useCardStyles} from './styles';

interface OptionRowProps extends Action {
  detail?: string;
  /** Colours the icon and the left edge. */
  fill?: Fill;
  trailing?: ReactNode;
  /** Says `trailing` to a screen reader. */
  spokenTrailing?: string;
}

/** A card that leads somewhere. */
export function OptionRow({
  label,
  detail,
  icon,
  fill,
  trailing,
  spokenTrailing,
  onPress,
  disabled,
}: OptionRowProps) {
  const styles = useCardStyles();
  return (
    <Tappable
      label={[label, detail, spokenTrailing].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.card, styles.option, fill && [styles.edged, {borderLeftColor: fills[fill]}]]}>
      <ItemLine
        icon={icon && <IconSquare icon={icon} fill={fill} round />}
        aside={trailing}
        mark={<Icon name="chevron-right" color={usePalette().muted} />}>
        <Copy kind="strong">{label}</Copy>
        {detail ? <Copy kind="small">{detail}</Copy> : null}
      </ItemLine>
    </Tappable>
  );
}

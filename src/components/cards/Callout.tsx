import type {ReactNode} from 'react';
import {View} from 'react-native';
import {messageOf} from '../../device/errors';
import {usePalette} from '../../theme/appearance';
import type {Tone} from '../../theme/tokens';
import {Copy} from '../basics/Copy';
import {Icon, type IconName} from '../basics/Icon';
import {Tappable} from '../basics/Tappable';
import {useAnnouncement} from '../basics/useAnnouncement';
import {ItemLine} from './ItemLine';
import {useCardStyles} from './styles';

const ICONS: Record<Tone, IconName> = {
  good: 'check-circle',
  warning: 'alert',
  bad: 'alert-circle',
  info: 'information',
};

interface CalloutProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Reads it out when it appears: for the result of something just done. */
  announce?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function Callout({tone, title, message, icon, announce, onPress, children}: CalloutProps) {
  const styles = useCardStyles();
  const {fill, border, text: color} = usePalette().callouts[tone];
  const style = [styles.callout, {backgroundColor: fill, borderColor: border}];
  const spoken = message ? `${title.replace(/\.$/, '')}. ${message}` : title;
  useAnnouncement(announce && spoken);
  const words = (
    <ItemLine
      icon={<Icon name={icon ?? ICONS[tone]} color={color} />}
      mark={onPress && <Icon name="chevron-right" color={color} />}>
      <Copy kind="strong" style={{color}}>
        {title}
      </Copy>
      {message ? (
        <Copy kind="small" style={{color}}>
          {message}
        </Copy>
      ) : null}
    </ItemLine>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={() => onPress()} style={style}>
      {words}
    </Tappable>
  ) : (
    <View style={style}>
      <View accessible>{words}</View>
      {children}
    </View>
  );
}

/** Shows why an action failed, or nothing when `error` is empty. */
export function Failure({error}: {error: unknown}) {
  return error ? <Callout tone="bad" title={messageOf(error)} announce /> : null;
}

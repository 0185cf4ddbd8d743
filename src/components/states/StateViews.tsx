import type {ReactNode} from 'react';
import {messageOf} from '../../device/errors';
import type {Fill} from '../../theme/tokens';
import {type Action, Button} from '../basics/Button';
import {Copy, Heading} from '../basics/Copy';
import type {IconName} from '../basics/Icon';
import {IconSquare} from '../basics/IconSquare';
import {Column} from '../basics/Layout';
import {Spinner} from '../basics/Spinner';
import {useAnnouncement} from '../basics/useAnnouncement';
import {useStateStyles} from './styles';

interface EmptyViewProps {
  icon: IconName;
  fill?: Fill;
  title: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyView({icon, fill, title, message, action, children}: EmptyViewProps) {
  return (
    <Column style={useStateStyles().state}>
      <IconSquare icon={icon} fill={fill} size={56} />
      <Heading centered>{title}</Heading>
      <Copy centered>{message}</Copy>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

export function LoadingView({what}: {what: string}) {
  return (
    <Column style={useStateStyles().state}>
      <Spinner size={40} label={`Loading ${what}`} />
      <Copy centered aria-hidden>
        Loading {what}…
      </Copy>
    </Column>
  );
}

export function ErrorView({error, onRetry}: {error: unknown; onRetry(): void}) {
  const message = messageOf(error);
  useAnnouncement(message);
  return (
    <EmptyView
      icon="alert-circle-outline"
      fill="destroy"
      title="That did not load"
      message={message}
      action={{label: 'Try again', icon: 'refresh', onPress: onRetry}}
    />
  );
}

export function OfflineView({what}: {what: string}) {
  return (
    <EmptyView
      icon="wifi-off"
      fill="slate"
      title="No connection"
      message={`We will load ${what} when you are back online.`}
    />
  );
}

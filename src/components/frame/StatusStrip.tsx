import {format} from 'date-fns/format';
import {useOnline} from '../../api/useOnline';
import {messageOf} from '../../device/errors';
import {usePalette} from '../../theme/appearance';
import {Button} from '../basics/Button';
import {Copy} from '../basics/Copy';
import {Icon} from '../basics/Icon';
import {Column, Line} from '../basics/Layout';
import {useAnnouncement} from '../basics/useAnnouncement';
import {useFrameStyles} from './styles';

/** How current the data on a screen is. */
export interface Freshness {
  updatedAt: number;
  /** Why the last reload failed. */
  error: unknown;
  reload(): unknown;
}

/** The one banner for being offline, or for showing saved data after a failed reload. */
export function StatusStrip({freshness}: {freshness?: Freshness}) {
  const styles = useFrameStyles();
  const color = usePalette().callouts.warning.text;
  const online = useOnline();
  const failure = freshness?.error ? messageOf(freshness.error) : undefined;
  const message = online ? failure : 'You are offline';
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Line style={styles.status}>
      <Icon name={online ? 'cloud-alert' : 'wifi-off'} color={color} />
      <Column grow gap="none" accessible>
        <Copy kind={online ? 'small' : 'strong'} style={styles.statusText}>
          {message}
        </Copy>
        {freshness && (
          <Copy kind="small" style={styles.statusText}>
            Last updated {format(freshness.updatedAt, 'MMM d, h:mm a')}
          </Copy>
        )}
      </Column>
      {online && freshness && <Button look="link" label="Retry" onPress={freshness.reload} />}
    </Line>
  );
}

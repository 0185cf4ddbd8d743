import {formatTime, MINUTE} from '#common/dates';
import {type Device, deviceName, type Refresh, USUAL_DOWNTIME} from '#common/equipment';
import {countOf} from '#common/words';
import {Column} from '../../../components/basics/Layout';
import {PillBar} from '../../../components/basics/PillBar';
import {useAnnouncement} from '../../../components/basics/useAnnouncement';
import {Callout} from '../../../components/cards/Callout';
import {Step} from '../Step';

interface RefreshStepsProps {
  device: Device;
  refresh: Refresh;
  now: number;
  /** The phone cannot reach the server just now. */
  cutOff: boolean;
}

export function RefreshSteps({device, refresh, now, cutOff}: RefreshStepsProps) {
  const rebooting = refresh.status === 'rebooting';
  const elapsed = now - Date.parse(refresh.restartedAt ?? refresh.requestedAt);
  const minutesLeft = Math.ceil((USUAL_DOWNTIME - elapsed) / MINUTE);
  const timeLeft =
    minutesLeft > 0 ? `About ${countOf(minutesLeft, 'minute')} left` : 'Taking longer than usual';
  const waiting = device.online ? 'Starting shortly' : 'Queued until the device can be reached';
  useAnnouncement(`${deviceName(device)}: ${rebooting ? 'rebooting' : 'request sent'}`);
  const isModem = device.type === 'modem';
  return (
    <Column>
      <PillBar
        label="Refresh progress"
        percent={rebooting ? Math.min(95, 15 + (80 * elapsed) / USUAL_DOWNTIME) : 8}
      />
      <Step title="Request sent" detail={formatTime(refresh.requestedAt)} state="finished" />
      <Step
        title="Rebooting"
        detail={rebooting ? timeLeft : waiting}
        state={rebooting ? 'under way' : 'waiting'}
      />
      <Step title="Back online" detail="We will tell you when it is done" state="waiting" />
      {(isModem || cutOff) && (
        <Callout
          tone="info"
          icon="wifi-off"
          title={isModem ? 'Your Wi-Fi drops while the modem restarts' : 'The refresh carries on'}
          message={
            cutOff
              ? 'This picks up again as soon as you are back online.'
              : 'You can leave this screen.'
          }
        />
      )}
    </Column>
  );
}

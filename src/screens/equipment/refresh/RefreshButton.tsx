import {useState} from 'react';
import {type Device, deviceName, REFRESH_PAUSE} from '#common/equipment';
import {useOnline} from '../../../api/useOnline';
import {Button, type ButtonProps} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Failure} from '../../../components/cards/Callout';
import {useRequestRefresh} from '../api';
import {describeWait} from '../wording';
import {RefreshSheet} from './RefreshSheet';

interface RefreshButtonProps {
  device: Device;
  now: number;
  look?: ButtonProps['look'];
  onRequested?(): void;
}

/** Refresh, with its warning first and the wait that follows the last one. */
export function RefreshButton({device, now, look, onRequested}: RefreshButtonProps) {
  const online = useOnline();
  const request = useRequestRefresh(device.id);
  const [confirming, setConfirming] = useState(false);
  const {lastRefresh} = device;
  const waitMs = lastRefresh ? Date.parse(lastRefresh.requestedAt) + REFRESH_PAUSE - now : 0;
  const close = () => setConfirming(false);
  return (
    <>
      <Failure error={waitMs <= 0 && request.error} />
      <Button
        look={look}
        icon="restart"
        label="Refresh"
        spokenLabel={`Refresh ${deviceName(device)}`}
        disabled={!online || waitMs > 0}
        onPress={() => setConfirming(true)}
      />
      {waitMs > 0 && (
        <Copy kind="small" centered>
          You can refresh again in {describeWait(waitMs)}.
        </Copy>
      )}
      {confirming && (
        <RefreshSheet
          device={device}
          busy={request.isPending}
          onConfirm={() => request.mutate(undefined, {onSuccess: onRequested, onSettled: close})}
          onCancel={close}
        />
      )}
    </>
  );
}

import {CARRIED, type Device, DEVICE_NAMES} from '#common/equipment';
import {useHome} from '../../../api/home';
import {useOnline} from '../../../api/useOnline';
import {Copy} from '../../../components/basics/Copy';
import {Callout} from '../../../components/cards/Callout';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {OutageCallout} from '../../outages/OutageCallout';

interface RefreshSheetProps {
  device: Device;
  busy: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function RefreshSheet({
  device: {type, online: deviceOnline},
  busy,
  onConfirm,
  onCancel,
}: RefreshSheetProps) {
  const home = useHome().data;
  const online = useOnline();
  const outages = home?.outages.filter(outage => CARRIED[type].includes(outage.service)) ?? [];
  return (
    <ConfirmSheet
      title={`Refresh this ${DEVICE_NAMES[type].toLowerCase()}?`}
      confirm={{
        label: outages.length > 0 ? 'Refresh anyway' : 'Refresh now',
        busy,
        disabled: !online,
        onPress: onConfirm,
      }}
      onCancel={onCancel}>
      <Copy>
        Your {type === 'modem' ? 'Internet and Wi-Fi' : 'TV service'} will drop for about 5 minutes
        while it restarts.
      </Copy>
      {outages.map(outage => (
        <OutageCallout key={outage.id} outage={outage} advice="A restart will not fix it." />
      ))}
      {type === 'modem' && home?.account.services.includes('phone') && (
        <Callout
          tone="bad"
          icon="phone-off"
          title="Home phone and 911 calls drop too"
          message="Keep a mobile phone at hand until it is back."
        />
      )}
      {type === 'cable_box' && (
        <Callout
          tone="info"
          icon="record-rec"
          title="It may be recording"
          message="A restart interrupts any recording in progress."
        />
      )}
      {!deviceOnline && (
        <Copy>It is offline, so the request waits for it for up to 10 minutes.</Copy>
      )}
    </ConfirmSheet>
  );
}

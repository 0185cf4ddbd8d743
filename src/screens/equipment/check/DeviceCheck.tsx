import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {type Device, DEVICE_NAMES, type DeviceList} from '#common/equipment';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Column} from '../../../components/basics/Layout';
import {useAnnouncement} from '../../../components/basics/useAnnouncement';
import {Callout, Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {problemOf} from '../../../device/errors';
import {useCheck, useServerNow} from '../api';
import {OfflineSteps} from '../NextSteps';
import {Step} from '../Step';
import {CheckFindings} from './CheckFindings';
import {Verdict} from './Verdict';

interface DeviceCheckProps {
  device: Device;
  list: DeviceList;
  receivedAt: number;
}

function Checking({device}: {device: Device}) {
  useAnnouncement('Checking your connection');
  return (
    <Card title="Checking…">
      <Column>
        <Step title="Outages" detail="Looking in your area" state="under way" />
        <Step
          title={DEVICE_NAMES[device.type]}
          detail="Seeing whether it is online"
          state="under way"
        />
        <Step title="Signal" detail="Nothing restarts while we read it" state="under way" />
      </Column>
    </Card>
  );
}

/** Runs as it appears, on coming back from a guide, and when the phone is online again. */
export function DeviceCheck({device, list, receivedAt}: DeviceCheckProps) {
  const online = useOnline();
  const now = useServerNow(list, receivedAt);
  const {data: check, error, mutate, variables} = useCheck(device.id);
  useFocusEffect(
    useCallback(() => {
      if (online) {
        mutate({});
      }
    }, [online, mutate]),
  );

  if (check) {
    return (
      <>
        <Verdict
          device={device}
          check={check}
          now={now}
          onCablesChecked={() => mutate({cablesChecked: true})}
        />
        <CheckFindings device={device} check={check} onCheckAgain={() => mutate({})} />
      </>
    );
  }
  if (online && !error) {
    return <Checking device={device} />;
  }
  return (
    <Card>
      <Column>
        {online && problemOf(error) ? (
          <Failure error={error} />
        ) : (
          <Callout
            tone="warning"
            icon="wifi-off"
            title="This phone cannot reach us"
            message="Turn Wi-Fi off to run the check over mobile data. The guide works without a connection."
            announce
          />
        )}
        {online && (
          <Button
            look="outline"
            icon="refresh"
            label="Try again"
            onPress={() => mutate(variables ?? {})}
          />
        )}
        <OfflineSteps device={device} />
      </Column>
    </Card>
  );
}

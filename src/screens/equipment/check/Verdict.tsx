import {type Check, type Device, isUnderWay} from '#common/equipment';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Column} from '../../../components/basics/Layout';
import {Callout} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {callSupport} from '../../../device/dialer';
import {useNav} from '../../../navigation/routes';
import type {Tone} from '../../../theme/tokens';
import {useWaysOn} from '../NextSteps';
import {RefreshButton} from '../refresh/RefreshButton';

interface VerdictProps {
  device: Device;
  check: Check;
  now: number;
  onCablesChecked(): void;
}

function toneOf({advice, signal, online}: Check): Tone {
  if (advice === 'wait_for_outage' || signal === 'marginal') {
    return 'warning';
  }
  if (advice === 'none') {
    return online && signal === 'good' ? 'good' : 'info';
  }
  return !online || signal === 'poor' ? 'bad' : 'info';
}

function NextStep({device, check, now, onCablesChecked}: VerdictProps) {
  const navigation = useNav();
  const online = useOnline();
  const {guide, chat} = useWaysOn(device, check);
  const showProgress = () => navigation.popTo('Equipment');
  switch (check.advice) {
    case 'wait_for_outage':
      return (
        <Button
          icon="transmission-tower"
          label="See the outage"
          onPress={() => navigation.navigate('Outages')}
        />
      );
    case 'check_power':
      return <Button {...guide('offline')} />;
    case 'check_cables':
      return (
        <Column gap="sm">
          <Button {...guide('cables')} />
          <Button
            look="outline"
            icon="check"
            label="I have checked the cables"
            disabled={!online}
            onPress={onCablesChecked}
          />
        </Column>
      );
    case 'restart':
      return <RefreshButton device={device} now={now} onRequested={showProgress} />;
    case 'contact':
      return (
        <Column gap="sm">
          <Button {...chat} />
          <Button look="outline" {...callSupport} />
        </Column>
      );
    case 'none':
      return isUnderWay(device.lastRefresh) ? (
        <Button icon="progress-clock" label="See its progress" onPress={showProgress} />
      ) : (
        <Button look="outline" {...guide('indoors')} />
      );
  }
}

/** One finding in plain words, and the one thing to do about it. */
export function Verdict(props: VerdictProps) {
  const {check} = props;
  return (
    <Card>
      <Column>
        <Callout tone={toneOf(check)} title={check.title} message={check.message} announce />
        <NextStep {...props} />
      </Column>
    </Card>
  );
}

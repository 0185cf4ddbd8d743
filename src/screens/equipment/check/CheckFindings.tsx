import {useState} from 'react';
import {DAY, formatTime, HOUR, MINUTE, SECOND} from '#common/dates';
import {type Check, type Device, DEVICE_NAMES} from '#common/equipment';
import {BANDS} from '#common/signal';
import {countOf} from '#common/words';
import {useOnline} from '../../../api/useOnline';
import {ButtonRow} from '../../../components/basics/Button';
import {Column} from '../../../components/basics/Layout';
import {Card} from '../../../components/cards/Card';
import {Row, Rows} from '../../../components/cards/Rows';
import {summarizeOutages} from '../../outages/wording';
import {Step} from '../Step';
import {describeFigure, describeGoodBand, SIGNAL_NAMES} from '../wording';

const SIGNAL_STATES = {
  good: 'fine',
  marginal: 'doubtful',
  poor: 'at fault',
  unknown: 'unknown',
} as const;

function describeUptime(uptimeMs: number): string {
  if (uptimeMs >= DAY) {
    return countOf(Math.floor(uptimeMs / DAY), 'day');
  }
  return uptimeMs >= HOUR
    ? countOf(Math.floor(uptimeMs / HOUR), 'hour')
    : countOf(Math.ceil(uptimeMs / MINUTE), 'minute');
}

interface CheckFindingsProps {
  device: Device;
  check: Check;
  onCheckAgain(): void;
}

export function CheckFindings({device, check, onCheckAgain}: CheckFindingsProps) {
  const phoneOnline = useOnline();
  const [showsFigures, setShowsFigures] = useState(false);
  const {outages, online, signal, measuredAt, figures, uptimeSeconds} = check;
  return (
    <Card title={`Checked at ${formatTime(check.checkedAt)}`}>
      <Column>
        <Step
          title="Outages"
          detail={summarizeOutages(outages, 'for this service')}
          state={outages.length > 0 ? 'doubtful' : 'fine'}
        />
        <Step
          title={DEVICE_NAMES[device.type]}
          detail={online ? 'Online' : 'Not answering'}
          state={online ? 'fine' : 'at fault'}
        />
        <Step
          title="Signal"
          detail={
            SIGNAL_NAMES[signal] + (measuredAt ? `, as read at ${formatTime(measuredAt)}` : '')
          }
          state={SIGNAL_STATES[signal]}
        />
        {showsFigures && (
          <Rows>
            {figures.map(figure => (
              <Row
                key={figure.measure}
                label={BANDS[figure.measure].name}
                value={describeFigure(figure)}
                note={`${SIGNAL_NAMES[figure.grade]}. Normal is ${describeGoodBand(figure.measure)}.`}
              />
            ))}
            {uptimeSeconds !== null && (
              <Row label="Running for" value={describeUptime(uptimeSeconds * SECOND)} />
            )}
          </Rows>
        )}
        <ButtonRow
          buttons={[
            figures.length > 0 && {
              look: 'link',
              label: showsFigures ? 'Hide figures' : 'Show figures',
              onPress: () => setShowsFigures(!showsFigures),
            },
            {look: 'link', label: 'Check again', disabled: !phoneOnline, onPress: onCheckAgain},
          ]}
        />
      </Column>
    </Card>
  );
}

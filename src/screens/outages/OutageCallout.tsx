import {SERVICE_NAMES} from '../../../common/accounts';
import {formatDay, formatTime} from '../../../common/dates';
import type {Outage} from '../../../common/outages';
import {Callout} from '../../components/cards/Callout';

export const restoreEstimate = ({etaAt}: Outage) =>
  etaAt
    ? `Crews expect it back by ${formatTime(etaAt)}, ${formatDay(etaAt)}.`
    : 'There is no estimate for the repair yet.';

interface OutageCalloutProps {
  outage: Outage;
  /** What the outage means for the task at hand. */
  advice?: string;
  onPress?(): void;
}

export function OutageCallout({outage, advice, onPress}: OutageCalloutProps) {
  return (
    <Callout
      tone="warning"
      title={`${SERVICE_NAMES[outage.service]} outage in your area`}
      message={[advice, restoreEstimate(outage)].filter(Boolean).join(' ')}
      onPress={onPress}
    />
  );
}

import {SERVICE_NAMES} from '#common/accounts';
import type {Outage} from '#common/outages';
import {Callout} from '../../components/cards/Callout';
import {restoreEstimate} from './wording';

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

import {SERVICE_NAMES} from '#common/accounts';
import {formatDay, formatTime} from '#common/dates';
import type {Outage} from '#common/outages';

export function restoreEstimate({etaAt, overdue}: Outage): string {
  if (!etaAt) {
    return 'There is no estimate for the repair yet.';
  }
  // An estimate that was saved on the phone may have passed since.
  return overdue || Date.parse(etaAt) < Date.now()
    ? 'The repair is taking longer than expected.'
    : `Crews expect it back by ${formatTime(etaAt)}, ${formatDay(etaAt)}.`;
}

/** `place` completes "None reported …". */
export const summarizeOutages = (outages: Outage[], place: string) =>
  outages.length > 0
    ? `Down: ${[...new Set(outages.map(each => SERVICE_NAMES[each.service]))].join(', ')}`
    : `None reported ${place}`;

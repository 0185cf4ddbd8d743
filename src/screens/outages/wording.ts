import {SERVICE_NAMES} from '#common/accounts';
import {formatDay, formatTime} from '#common/dates';
import type {Outage} from '#common/outages';

export const restoreEstimate = ({etaAt}: Outage) =>
  etaAt
    ? `Crews expect it back by ${formatTime(etaAt)}, ${formatDay(etaAt)}.`
    : 'There is no estimate for the repair yet.';

/** `place` completes "None reported …". */
export const summarizeOutages = (outages: Outage[], place: string) =>
  outages.length > 0
    ? `Down: ${[...new Set(outages.map(each => SERVICE_NAMES[each.service]))].join(', ')}`
    : `None reported ${place}`;

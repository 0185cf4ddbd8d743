import {formatDay, formatTime, MINUTE, SECOND} from '#common/dates';
import {type Device, deviceName, type Refresh} from '#common/equipment';
import {countOf} from '#common/words';

export const STATUS_NAMES = {
  pending: 'Pending',
  rebooting: 'Rebooting',
  done: 'Done',
  failed: 'Failed',
};

export const describeWait = (waitMs: number) =>
  waitMs > MINUTE
    ? countOf(Math.ceil(waitMs / MINUTE), 'minute')
    : countOf(Math.ceil(waitMs / SECOND), 'second');

export function describeRefresh({requestedAt, status, fixed}: Refresh): string {
  const answer = fixed === null ? '' : `, ${fixed ? 'fixed it' : 'did not fix it'}`;
  return `${formatDay(requestedAt)}, ${formatTime(requestedAt)}: ${STATUS_NAMES[status]}${answer}`;
}

/** What has been tried, so that an agent need not ask. */
export const describeAttempts = (device: Device) =>
  [
    `${deviceName(device)}, ${device.model}, is not working. Refreshes tried:`,
    ...device.recentRefreshes.map(describeRefresh),
  ].join('\n');

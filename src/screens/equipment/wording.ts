import {formatDay, formatTime, MINUTE, SECOND} from '#common/dates';
import {type Check, type Device, deviceName, type Figure, type Refresh} from '#common/equipment';
import {BANDS, type Measure} from '#common/signal';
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

export function describeRefresh({requestedAt, status, failure, fixed}: Refresh): string {
  const answer = fixed === null ? '' : `, ${fixed ? 'fixed it' : 'did not fix it'}`;
  const ending = failure === 'cancelled' ? 'Cancelled' : STATUS_NAMES[status];
  return `${formatDay(requestedAt)}, ${formatTime(requestedAt)}: ${ending}${answer}`;
}

export const SIGNAL_NAMES = {
  good: 'Good',
  marginal: 'Borderline',
  poor: 'Poor',
  unknown: 'No recent reading',
};

const signed = (value: number) => String(Math.round(value * 10) / 10).replace('-', '−');

export const describeFigure = ({measure, lowest, highest}: Figure) =>
  `${[...new Set([lowest, highest].map(signed))].join(' to ')} ${BANDS[measure].unit}`;

export function describeGoodBand(measure: Measure): string {
  const [lowest, highest] = BANDS[measure].good;
  if (highest === Infinity) {
    return `${lowest} or more`;
  }
  return highest === 0 ? 'none' : `${signed(lowest)} to ${signed(highest)}`;
}

const describeCheck = (check: Check) => [
  `Checked ${formatDay(check.checkedAt)}, ${formatTime(check.checkedAt)}: “${check.title}”`,
  ...check.figures.map(
    figure => `${BANDS[figure.measure].name}: ${describeFigure(figure)} (${figure.grade})`,
  ),
  ...(check.cablesChecked ? ['I have checked the cables.'] : []),
];

/** What was found and tried, so that an agent need not ask. */
export const describeAttempts = (device: Device, check: Check | null) =>
  [
    `${deviceName(device)}, ${device.model}, is ${(check ?? device).online ? 'online' : 'offline'}.`,
    ...(check ? describeCheck(check) : []),
    device.recentRefreshes.length > 0 ? 'Refreshes tried:' : 'No refresh tried.',
    ...device.recentRefreshes.map(describeRefresh),
  ].join('\n');

import type {Outage} from '#common/outages';
import {serviceTime} from '../../platform/time';
import type {OutageRow} from './tables';

export function presentOutage(row: OutageRow, timeZone: string): Outage {
  const time = (instant: number | null) =>
    instant === null ? null : serviceTime(instant, timeZone);
  return {
    ...row,
    startedAt: serviceTime(row.startedAt, timeZone),
    etaAt: time(row.etaAt),
    resolvedAt: time(row.resolvedAt),
  };
}

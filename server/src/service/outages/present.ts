import type {Outage} from '#common/outages';
import {serviceTime} from '../../platform/time';
import type {OutageRow} from './tables';

export function presentOutage(row: OutageRow, timeZone: string, now: number): Outage {
  const time = (instant: number | null) =>
    instant === null ? null : serviceTime(instant, timeZone);
  return {
    ...row,
    startedAt: serviceTime(row.startedAt, timeZone),
    etaAt: time(row.etaAt),
    overdue: row.resolvedAt === null && row.etaAt !== null && row.etaAt < now,
    resolvedAt: time(row.resolvedAt),
  };
}

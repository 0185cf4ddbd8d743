import type {Outage} from '#common/outages';

export interface OutageRow extends Pick<
  Outage,
  'id' | 'zip' | 'service' | 'status' | 'description'
> {
  startedAt: number;
  etaAt: number | null;
  resolvedAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    outages: OutageRow;
    outage_watches: {id: string; outageId: string; accountId: string; notifyAt: number | null};
  }
}

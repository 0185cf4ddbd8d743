import type {Outage} from '../../../common/outages';

export interface OutageRow extends Pick<
  Outage,
  'id' | 'zip' | 'service' | 'status' | 'description'
> {
  startedAt: number;
  etaAt: number | null;
  resolvedAt: number | null;
}

export interface OutageTables {
  outages: OutageRow;
  outage_watches: {id: string; outageId: string; accountId: string; notifyAt: number | null};
}

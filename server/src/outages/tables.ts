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
}

import type {Device, Refresh} from '#common/equipment';

export interface DeviceRow extends Pick<
  Device,
  'id' | 'accountId' | 'type' | 'model' | 'label' | 'mac'
> {
  online: number;
  managementAddress: string | null;
}

export interface RefreshRow extends Pick<Refresh, 'id' | 'deviceId' | 'status' | 'failure'> {
  accountId: string;
  /** Set when this server restarts the device itself; null leaves it to provisioning. */
  managementAddress: string | null;
  /** 1 while it waits to be claimed by provisioning. */
  queued: number | null;
  requestedAt: number;
  /** When the restart was ordered. It is written first, so that it is never ordered twice. */
  orderedAt: number | null;
  uptimeBeforeMs: number | null;
  finishedAt: number | null;
  fixed: number | null;
  probeAt: number | null;
  expiresAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    devices: DeviceRow;
    refreshes: RefreshRow;
  }
}

import type {Check, Device, Refresh} from '#common/equipment';

export interface DeviceRow extends Pick<
  Device,
  'id' | 'accountId' | 'type' | 'model' | 'label' | 'mac'
> {
  online: number;
  managementAddress: string | null;
}

/** How a device is doing, in one word. */
export type Health = Check['signal'] | 'offline';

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
  healthBefore: Health | null;
  recheckAt: number | null;
  helped: number | null;
}

/** The newest reading that the provider has sent for a device. */
interface SignalRow {
  deviceId: string;
  accountId: string;
  measuredAt: number;
  /** `Levels`, as JSON. */
  levels: string;
}

/** A device's latest check. */
interface CheckRow {
  deviceId: string;
  accountId: string;
  checkedAt: number;
  /** The device's status and latest refresh at the time. The check stands only while they do. */
  circumstances: string;
  cablesCheckedAt: number | null;
  /** `Check`, as JSON. */
  result: string;
  /** The `Counters` that later checks measure growth from, as JSON. */
  baseline: string | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    devices: DeviceRow;
    refreshes: RefreshRow;
    device_signals: SignalRow;
    device_checks: CheckRow;
  }
}

import {z} from 'zod';
import {MINUTE} from './dates';

export const REFRESH_PAUSE = 15 * MINUTE;
export const REFRESH_DEADLINE = 10 * MINUTE;
export const USUAL_DOWNTIME = 5 * MINUTE;

export const deviceTypeSchema = z.enum(['modem', 'cable_box']);
export const DEVICE_NAMES = {modem: 'Modem', cable_box: 'Cable box'};

export const refreshSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  status: z.enum(['pending', 'rebooting', 'done', 'failed']),
  requestedAt: z.string(),
  finishedAt: z.string().nullable(),
  failure: z.enum(['not_picked_up', 'unreachable', 'refused', 'no_return']).nullable(),
  unattended: z
    .boolean()
    .describe('Still pending after a minute, with nothing having picked it up.'),
  fixed: z.boolean().nullable().describe('The answer to "Did that fix it?".'),
});
export type Refresh = z.infer<typeof refreshSchema>;

export const FAILURE_REASONS: Record<NonNullable<Refresh['failure']>, string> = {
  not_picked_up: 'Our network did not pick up the request, so it was withdrawn.',
  unreachable: 'We could not reach it, so the request was withdrawn.',
  refused: 'It could not be restarted from here.',
  no_return: 'It did not come back online within 10 minutes.',
};

export const deviceSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  type: deviceTypeSchema,
  model: z.string(),
  label: z.string().nullable(),
  mac: z.string(),
  online: z.boolean(),
  lastRefresh: refreshSchema.nullable(),
  recentRefreshes: z.array(refreshSchema),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({
  items: z.array(deviceSchema),
  now: z.string().describe("The server's time, which countdowns run from."),
});
export type DeviceList = z.infer<typeof deviceListSchema>;

export const isUnderWay = (refresh: Pick<Refresh, 'status'> | null | undefined) =>
  refresh?.status === 'pending' || refresh?.status === 'rebooting';

export const deviceName = ({type, label}: Pick<Device, 'type' | 'label'>) =>
  DEVICE_NAMES[type] + (label ? ` (${label})` : '');

import {z} from 'zod';
import type {Service} from './accounts';
import {HOUR, MINUTE} from './dates';
import {outageSchema} from './outages';
import {GRADES, MEASURES} from './signal';

export const REFRESH_PAUSE = 15 * MINUTE;
export const REFRESH_DEADLINE = 10 * MINUTE;
export const USUAL_DOWNTIME = 5 * MINUTE;
/** How long a restart, or a look at the cables, counts as tried for the trouble at hand. */
export const COUNTS_AS_TRIED_FOR = 6 * HOUR;

export const deviceTypeSchema = z.enum(['modem', 'cable_box']);
export const DEVICE_NAMES = {modem: 'Modem', cable_box: 'Cable box'};

/** The services that run through each kind of device, its main one first. */
export const CARRIED: Record<Device['type'], Service[]> = {
  modem: ['internet', 'phone'],
  cable_box: ['tv'],
};

export const refreshSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  status: z.enum(['pending', 'rebooting', 'done', 'failed']),
  requestedAt: z.string(),
  restartedAt: z.string().nullable().describe('When the restart was ordered.'),
  finishedAt: z.string().nullable(),
  failure: z
    .enum(['not_picked_up', 'unreachable', 'refused', 'no_return', 'our_fault', 'cancelled'])
    .nullable(),
  unattended: z
    .boolean()
    .describe('Still pending after a minute, with nothing having picked it up.'),
  fixed: z.boolean().nullable().describe('The answer to "Did that fix it?".'),
  rechecking: z.boolean().describe('The check that follows a restart is still to come.'),
  helped: z.boolean().nullable().describe('What that check found. Null when it cannot tell.'),
});
export type Refresh = z.infer<typeof refreshSchema>;

export const FAILURE_REASONS: Record<NonNullable<Refresh['failure']>, string> = {
  not_picked_up: 'Our network did not pick up the request, so it was withdrawn.',
  unreachable: 'The request did not reach it in time, so it was withdrawn.',
  refused: 'It could not be restarted from here.',
  no_return: 'It did not come back online within 10 minutes.',
  our_fault: 'A fault on our side stopped the refresh, and our staff have been alerted.',
  cancelled: 'You cancelled the refresh, so we will not restart it.',
};

const figureSchema = z.object({
  measure: z.enum(MEASURES),
  lowest: z.number(),
  highest: z.number(),
  grade: z.enum(GRADES).describe('That of the worst channel.'),
});
export type Figure = z.infer<typeof figureSchema>;

export const checkSchema = z.object({
  checkedAt: z.string(),
  signal: z.enum([...GRADES, 'unknown']),
  advice: z.enum(['none', 'wait_for_outage', 'check_power', 'check_cables', 'restart', 'contact']),
  title: z.string(),
  message: z.string(),
  outages: z.array(outageSchema).describe('Under way in the services that the device carries.'),
  online: z.boolean(),
  cablesChecked: z.boolean(),
  measuredAt: z.string().nullable().describe('When the figures were read.'),
  figures: z.array(figureSchema),
  uptimeSeconds: z.number().nullable(),
});
export type Check = z.infer<typeof checkSchema>;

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
  lastCheck: checkSchema
    .nullable()
    .describe('Null after an hour, a refresh or a change of status.'),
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

import type {Appointment} from '#common/appointments';

export interface AppointmentRow extends Pick<
  Appointment,
  'id' | 'accountId' | 'reason' | 'status'
> {
  reference: string;
  windowStart: number;
  windowEnd: number;
  /** Until when it counts as upcoming; null once completed or cancelled. */
  shownUntil: number | null;
  remindAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    appointments: AppointmentRow;
  }
}

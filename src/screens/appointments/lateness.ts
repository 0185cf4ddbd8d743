import type {Appointment} from '#common/appointments';

/** A window that was saved on the phone may have passed since. */
export const isLateVisit = ({late, windowEnd}: Appointment) =>
  late || Date.parse(windowEnd) < Date.now();

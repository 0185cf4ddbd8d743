import {z} from 'zod';
import {formatDate, formatTime} from './dates';

export const appointmentSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  windowStart: z.string(),
  windowEnd: z.string(),
  reason: z.string(),
  status: z.enum(['scheduled', 'en_route', 'completed', 'cancelled']),
  late: z.boolean().describe('Its window has passed, and it is neither completed nor cancelled.'),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const formatWindow = ({
  windowStart,
  windowEnd,
}: Pick<Appointment, 'windowStart' | 'windowEnd'>) =>
  `${formatDate(windowStart, 'EEE, MMM d')}, ${formatTime(windowStart)} to ${formatTime(windowEnd)}`;

import {appointmentSchema} from '#common/appointments';
import {appRoute} from '#common/appRoutes';
import {referenceField} from '#common/fields';
import {withAccountNumber} from '../../account/records/lock';
import {byAccountNumber} from '../../account/records/params';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {pruneRows} from '../../platform/sweeps/prune';
import {appointmentsImport} from './appointmentsImport';
import {nextAppointmentSection} from './homeSection';
import {appointmentInputSchema, putAppointments, toBooking} from './putAppointment';
import {presentAppointment, upcomingAppointments} from './read';
import {appointmentReminders, comingAppointmentNotices} from './reminders';

export const appointments: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/appointments'),
      summary: 'Upcoming and late appointments, soonest first',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({
        items: (await upcomingAppointments(db.read, caller)).map(row =>
          presentAppointment(row, caller),
        ),
      }),
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/appointments/:reference',
      summary: 'Book, move or update an appointment',
      access: 'admin',
      params: byAccountNumber.extend({reference: referenceField}),
      body: appointmentInputSchema,
      reply: appointmentSchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, async locked => {
          const [row] = await putAppointments(locked, [toBooking(locked, params.reference, body)]);
          return presentAppointment(row!, locked);
        }),
    }),
  ],
  sweeps: {oldAppointments: pruneRows('appointments', 'windowEnd', 400), appointmentReminders},
  imports: {appointments: appointmentsImport},
  homeSections: {nextAppointment: nextAppointmentSection},
  comingReminders: comingAppointmentNotices,
};

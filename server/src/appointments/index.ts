import {appointmentSchema} from '../../../common/appointments';
import {listOf, referenceField} from '../../../common/fields';
import {withAccountNumber} from '../accounts/lock';
import type {Feature} from '../feature';
import {byAccountNumber} from '../http/params';
import {route} from '../http/route';
import {appointmentInputSchema, putAppointment} from './putAppointment';
import {presentAppointment, upcomingAppointments} from './read';
import {appointmentReminders} from './reminders';

export const appointments: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/appointments',
      summary: 'Upcoming appointments, soonest first',
      access: 'subscriber',
      reply: listOf(appointmentSchema),
      handle: async ({caller}, {db}) => ({
        items: (await upcomingAppointments(db.read, caller)).map(row =>
          presentAppointment(row, caller.account.timeZone),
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
        withAccountNumber(services, params.number, locked =>
          putAppointment(locked, params.reference, body),
        ),
    }),
  ],
  sweeps: {appointmentReminders},
};

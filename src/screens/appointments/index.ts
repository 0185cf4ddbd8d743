import type {Domain} from '../../navigation/domain';
import {appointmentsQuery} from './api';
import {AppointmentsTile} from './AppointmentsTile';

declare module '../../navigation/routes' {
  interface Routes {
    Appointments: undefined;
  }
}

export const appointments: Domain = {
  screens: {
    Appointments: {
      title: 'Appointments',
      path: 'appointments',
      menuIcon: 'calendar-clock',
      load: async () => (await import('./AppointmentsScreen')).AppointmentsScreen,
    },
  },
  HomeTile: AppointmentsTile,
  prefetch: client => client.prefetchQuery(appointmentsQuery),
};

import {queryOptions, useQuery} from '@tanstack/react-query';
import type {Appointment} from '../../../common/appointments';
import {api} from '../../api/client';

export const appointmentsQuery = queryOptions({
  queryKey: ['appointments'],
  queryFn: async () => (await api.get<{items: Appointment[]}>('/v1/appointments')).items,
});

export const useAppointments = () => useQuery(appointmentsQuery);

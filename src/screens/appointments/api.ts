import {queryOptions, useQuery} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import {api} from '../../api/client';

export const appointmentsQuery = queryOptions({
  queryKey: ['appointments'],
  queryFn: async () => (await api('GET /v1/appointments')).items,
});

export const useAppointments = () => useQuery({...appointmentsQuery, refetchInterval: MINUTE});

import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {PasswordChange, Profile} from '../../../common/profile';
import {api} from '../../api/client';

const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get<Profile>('/v1/profile'),
});

export const useProfile = () => useQuery(profileQuery);

export const changePassword = (change: PasswordChange) => api.put('/v1/password', change);

export function useRequestDeletion() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/v1/deletion-requests'),
    onSuccess: () => client.invalidateQueries(profileQuery),
  });
}

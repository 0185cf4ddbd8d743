import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {EmailChange, PasswordChange, Profile} from '../../../common/profile';
import {api} from '../../api/client';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get<Profile>('/v1/profile'),
});

export const useProfile = () => useQuery(profileQuery);

export const changePassword = (change: PasswordChange) => api.put('/v1/password', change);

export const requestEmailChange = (change: EmailChange) => api.post('/v1/email-changes', change);

export const resendEmailCode = () => api.post('/v1/email-codes');

export const signOutOtherDevices = () => api.delete('/v1/other-sessions');

/** It fails if the profile cannot be read back, and the same code can then be sent again. */
export function useConfirmEmail() {
  const client = useQueryClient();
  return async (code: string) => {
    await api.post('/v1/email-confirmations', {code});
    await client.invalidateQueries(profileQuery, {throwOnError: true});
  };
}

export function useRequestDeletion() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/v1/deletion-requests'),
    onSuccess: () => client.invalidateQueries(profileQuery),
  });
}

import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {EmailChange, PasswordChange} from '#common/profile';
import {api} from '../../api/client';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api('GET /v1/profile'),
});

export const useProfile = () => useQuery(profileQuery);

export const changePassword = (change: PasswordChange) => api('PUT /v1/password', {body: change});

export const requestEmailChange = (change: EmailChange) =>
  api('POST /v1/email-changes', {body: change});

export const resendEmailCode = () => api('POST /v1/email-codes');

export const signOutOtherDevices = () => api('DELETE /v1/other-sessions');

/** It fails if the profile cannot be read back, and the same code can then be sent again. */
export function useConfirmEmail() {
  const client = useQueryClient();
  return async (code: string) => {
    await api('POST /v1/email-confirmations', {body: {code}});
    await client.invalidateQueries(profileQuery, {throwOnError: true});
  };
}

export function useRequestDeletion() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('POST /v1/deletion-requests'),
    onSuccess: () => client.invalidateQueries(profileQuery),
  });
}

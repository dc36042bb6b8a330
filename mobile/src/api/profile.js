import { useQuery } from '@tanstack/react-query';
import { storeUser } from '../stores/authStore';
import { client } from './client';
import { uploadFile } from './files';
import { getQueryKey, useApiMutation, useFormMutation, usePagedQuery } from './hooks';

async function storeUserReply(request) {
  const user = await request;
  await storeUser(user);
  return user;
}

/** Refreshes the stored user at launch, on returning to the app and after each change. */
export function useUserRefresh() {
  useQuery({
    queryKey: getQueryKey('/me'),
    queryFn: ({ signal }) => storeUserReply(client.get('/me', { signal })),
    meta: { isPersisted: false },
  });
}

export function useChangeName() {
  return useFormMutation((input) => storeUserReply(client.patch('/me', input)), {
    successMessage: 'Name saved',
  });
}

/** `mutate` takes a local file, or null to remove the photo. */
export function useChangePhoto() {
  return useApiMutation(async (localFile) => {
    const photoUrl = localFile && (await uploadFile(localFile)).url;
    return storeUserReply(client.patch('/me', { photoUrl }));
  });
}

export function useRequestContactCode(channel) {
  return useFormMutation((input) => client.post(`/me/${channel}/request`, input));
}

export function useChangeContact(channel, address) {
  return useFormMutation(
    (input) => storeUserReply(client.put(`/me/${channel}`, { [channel]: address, ...input })),
    { successMessage: 'Contact details saved' },
  );
}

export function useChangePassword() {
  return useFormMutation((input) => storeUserReply(client.put('/me/password', input)), {
    successMessage: 'Password saved',
  });
}

export function useDevices() {
  return usePagedQuery('/me/devices');
}

export function useSignOutDevice() {
  return useApiMutation((deviceId) => client.delete(`/me/devices/${deviceId}`), {
    successMessage: 'Device signed out',
  });
}

export function useRequestDeletion() {
  return useApiMutation(() => storeUserReply(client.post('/me/deletion')));
}

export function useWithdrawDeletion() {
  return useApiMutation(() => storeUserReply(client.delete('/me/deletion')), {
    successMessage: 'Deletion request withdrawn',
  });
}

import { ApiError } from '@frontbench/rules/apiErrors';
import { client } from './client';
import { useApiQuery } from './hooks';
import { revocationQueue } from './revocations';
import { endSession, startSession, useSessionStore } from './sessionStore';

/** Starts the session of an admin, and revokes the new token of anyone else. */
async function acceptSignIn({ token, user }) {
  if (user.role !== 'admin') {
    await client.post('/auth/signout', {}, { headers: { Authorization: `Bearer ${token}` } });
    const message = 'This site is for the office. Teachers, students and parents use the app.';
    throw new ApiError({ message, code: 'forbidden', status: 403 });
  }
  startSession(token);
}

export async function signIn(credentials) {
  await acceptSignIn(await client.post('/auth/login', credentials));
}

export const requestPasswordReset = (values) => client.post('/auth/password-reset/request', values);

export async function resetPassword(values) {
  await acceptSignIn(await client.post('/auth/password-reset', values));
}

/** The token leaves this browser even when the server cannot be reached to revoke it. */
export function signOut() {
  return revocationQueue.revokeToken(useSessionStore.getState().token).finally(endSession);
}

export function useCurrentUser() {
  return useApiQuery('/me', { refetchOnMount: false }).data;
}

import { deviceName } from '../device/deviceName';
import { storeSignIn } from '../stores/authStore';
import { client } from './client';
import { useFormMutation } from './hooks';

function useAuthMutation(mutationFn) {
  return useFormMutation(mutationFn, { refetchesScreen: false });
}

async function submitSignIn(path, input) {
  await storeSignIn(await client.post(path, { ...input, deviceName }));
}

export function useRequestPhoneCode() {
  return useAuthMutation(({ phone }) => client.post('/auth/otp/request', { phone }));
}

/** Resolves to `{ isProfileRequired }`, which is true when a new user has sent no name or role. */
export function useSignInWithPhone(earlierInput) {
  return useAuthMutation(async (input) => {
    try {
      await submitSignIn('/auth/otp/verify', { ...earlierInput, ...input });
      return { isProfileRequired: false };
    } catch (error) {
      if (error.code !== 'profile_required') throw error;
      return { isProfileRequired: true };
    }
  });
}

export function useSignInWithPassword() {
  return useAuthMutation((input) => submitSignIn('/auth/login', input));
}

export function useRequestSignUpCode() {
  return useAuthMutation(({ email }) => client.post('/auth/signup/request', { email }));
}

export function useSignUp(details) {
  return useAuthMutation((input) => submitSignIn('/auth/signup', { ...details, ...input }));
}

export function useRequestResetCode() {
  return useAuthMutation(({ email }) => client.post('/auth/password-reset/request', { email }));
}

export function useResetPassword(details) {
  return useAuthMutation((input) => submitSignIn('/auth/password-reset', { ...details, ...input }));
}

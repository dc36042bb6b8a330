import { createRevocationQueue } from '@frontbench/rules/revocations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { clearSignIn, useAuthStore } from '../stores/authStore';
import { client } from './client';
import { useApiMutation } from './hooks';

export const revocationQueue = createRevocationQueue({
  post: client.post,
  storage: AsyncStorage,
  hashToken: (token) => digestStringAsync(CryptoDigestAlgorithm.SHA256, token),
  onlineManager,
});

/** Clears this device even when the server is unreachable, since phones are often shared. */
function signOut() {
  return revocationQueue.revokeToken(useAuthStore.getState().token).finally(clearSignIn);
}

export function useSignOut() {
  return useApiMutation(signOut, { refetchesScreen: false, showsErrorToast: false });
}

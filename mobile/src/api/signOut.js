import { MINUTE_MS } from '@frontbench/rules/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { clearSignIn, useAuthStore } from '../stores/authStore';
import { client } from './client';
import { useApiMutation } from './hooks';

const SIGN_OUT_TIMEOUT_MS = 3000;
const REVOCATION_KEY_PREFIX = 'frontbench.revocation.';

/** Stores only the token's hash, which the device's next user cannot sign in with. */
async function queueRevocation(token) {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await AsyncStorage.setItem(REVOCATION_KEY_PREFIX + tokenHash, tokenHash);
}

async function sendQueuedRevocations() {
  if (!onlineManager.isOnline()) return;
  try {
    for (const key of await AsyncStorage.getAllKeys()) {
      if (!key.startsWith(REVOCATION_KEY_PREFIX)) continue;
      await client.post('/auth/revoke', { tokenHash: await AsyncStorage.getItem(key) });
      await AsyncStorage.removeItem(key);
    }
  } catch {
    // The key stays for the next retry.
  }
}

/** Sends queued revocations now, on reconnecting and every minute. Returns the stop function. */
export function startRevocationRetries() {
  sendQueuedRevocations();
  const unsubscribe = onlineManager.subscribe(sendQueuedRevocations);
  const timer = setInterval(sendQueuedRevocations, MINUTE_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Clears this device even when the server is unreachable, since phones are often shared. */
async function signOut() {
  const { token } = useAuthStore.getState();
  try {
    await client.post('/auth/signout', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
  } catch (error) {
    if (error.isRetryable) await queueRevocation(token);
  } finally {
    await clearSignIn();
  }
}

export function useSignOut() {
  return useApiMutation(signOut, { refetchesScreen: false, showsErrorToast: false });
}

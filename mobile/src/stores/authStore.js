import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { persistOptions, queryClient } from '../api/queryClient';
import { clearStoredFiles } from '../device/fileStore';
import { subscribeToKeyChange } from '../device/otherTabs';
import { deleteSecret, readSecret, writeSecret } from '../device/secureStorage';
import { clearUserStores } from './createUserStore';

const TOKEN_KEY = 'frontbench.token';
const USER_KEY = 'frontbench.user';
const DATA_OWNER_KEY = 'frontbench.dataOwnerId';

export const useAuthStore = create(() => ({ isRestored: false, token: null, user: null }));

export const UserContext = createContext(null);

/** The signed-in user. It is never null in a signed-in screen. */
export function useUser() {
  return useContext(UserContext);
}

export async function restoreSignIn() {
  try {
    const token = await readSecret(TOKEN_KEY);
    const user = JSON.parse(await AsyncStorage.getItem(USER_KEY));
    if (token && user) useAuthStore.setState({ token, user });
  } finally {
    useAuthStore.setState({ isRestored: true });
  }
}

async function clearDraftsAndFiles() {
  await clearUserStores();
  await clearStoredFiles();
  await AsyncStorage.removeItem(DATA_OWNER_KEY);
}

export async function storeSignIn({ token, user }) {
  if ((await AsyncStorage.getItem(DATA_OWNER_KEY)) !== user.id) await clearDraftsAndFiles();
  await writeSecret(TOKEN_KEY, token);
  await AsyncStorage.multiSet([
    [USER_KEY, JSON.stringify(user)],
    [DATA_OWNER_KEY, user.id],
  ]);
  useAuthStore.setState({ token, user });
}

export async function storeUser(user) {
  if (useAuthStore.getState().user?.id !== user.id) return;
  useAuthStore.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

function clearUserFromMemory() {
  useAuthStore.setState({ token: null, user: null });
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'institute' });
  queryClient.getMutationCache().clear();
}

/** Keeps drafts, so that unsent work survives if the same user signs in again. */
export async function handleRevokedToken() {
  clearUserFromMemory();
  // The persister's next write is throttled, and never happens if the app is closed first.
  await persistOptions.persister.removeClient();
  await deleteSecret(TOKEN_KEY);
  await AsyncStorage.removeItem(USER_KEY);
}

/** Removes the token, cached lists, drafts and files of the user from this device. */
export async function clearSignIn() {
  await handleRevokedToken();
  await clearDraftsAndFiles();
}

/** Signs this browser tab out when another one signs out. Returns the unsubscribe function. */
export function subscribeToSignOut() {
  return subscribeToKeyChange(DATA_OWNER_KEY, async (ownerId) => {
    if (ownerId !== null || !useAuthStore.getState().token) return;
    clearUserFromMemory();
    // A suspended tab gets the event late, when the storage may belong to the next user.
    if (!(await readSecret(TOKEN_KEY))) await clearSignIn();
  });
}

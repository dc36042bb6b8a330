import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'frontbench.store.';
const loadedStores = [];

const jsonStorage = createJSONStorage(() => AsyncStorage);
// An unreadable value counts as empty: after a failed read, zustand never reports hydration.
const storage = { ...jsonStorage, getItem: (key) => jsonStorage.getItem(key).catch(() => null) };

/** A zustand store that is written to device storage on every change and cleared on sign-out. */
export function createUserStore(name, createState, persistOptions) {
  const useStore = create(
    persist(createState, { name: KEY_PREFIX + name, storage, ...persistOptions }),
  );
  loadedStores.push(useStore);
  return useStore;
}

/** True once `useStore` has read its saved state. */
export function useIsHydrated(useStore) {
  return useSyncExternalStore(useStore.persist.onFinishHydration, useStore.persist.hasHydrated);
}

export async function clearUserStores() {
  for (const store of loadedStores) store.setState(store.getInitialState(), true);
  // Also covers stores whose modules have not been loaded in this launch.
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../../src/api/queryClient';
import { clearSignIn, storeSignIn } from '../../src/stores/authStore';
import { emptyHome, student } from '../support/records';

test('clearSignIn empties device storage without waiting for a throttled write', async () => {
  await storeSignIn({ token: 'test-token', user: student });
  queryClient.setQueryData(['home'], emptyHome);
  await persistQueryClientSave({ queryClient, ...persistOptions });

  await clearSignIn();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

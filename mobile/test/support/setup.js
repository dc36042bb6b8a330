import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { queryClient } from '../../src/api/queryClient';
import { clearSignIn, useAuthStore } from '../../src/stores/authStore';
import { TEST_NOW } from './records';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => require('./webViewMock'));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Fake timers make every wait independent of the machine's speed: findBy and waitFor advance them.
configure({ asyncUtilTimeout: 2000 });
beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

afterEach(async () => {
  cleanup();
  await clearSignIn();
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
  useAuthStore.setState({ isRestored: false });
  jest.clearAllMocks();
  jest.useRealTimers();
});

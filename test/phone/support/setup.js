import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetFileSystem } from './fakeFileSystem.js';

jest.mock('expo-file-system', () => require('./fakeFileSystem.js'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(() => require('../../support/sqliteConnection.js').openSqliteConnection()),
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, createHash } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IN', currencyCode: 'INR', decimalSeparator: '.' }],
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: require('./fakeFileSystem.js').writeCacheFile('random.pdf', '%PDF') })),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: require('./fakeFileSystem.js').writeCacheFile('font.ttf', 'font') }),
    }),
  },
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 30_000 });
beforeEach(resetFileSystem);

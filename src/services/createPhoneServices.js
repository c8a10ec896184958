import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';
import { createApiClient } from './apiClient.js';
import { createReconnectWatch } from './connectivity.js';
import { haptics } from './haptics.js';
import { createImages } from './images.js';
import { localFiles as phoneFiles } from './localFiles.js';
import { outbox } from './outbox.js';
import { PhoneDayPicker } from './PhoneDayPicker.js';
import { PhonePageView } from './PhonePageView.js';
import { photoFiles } from './photoFiles.js';
import { printer } from './printer.js';
import { preferences, session } from './smallStores.js';
import { createSpreadsheetPicker } from './spreadsheetPicker.js';

/** Everything that the app takes from the phone and the network. */
export function createPhoneServices({ apiUrl, reportFault, databaseName = 'rateleaf.db', localFiles = phoneFiles }) {
  const [{ languageCode, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    reportFault,
    now: () => Date.now(),
    newId: () => randomUUID(),
    region: { languageCode, regionCode, currencyCode },
    typing: { decimalSeparator: decimalSeparator === ',' ? ',' : '.' },
    connectDatabase: () => openDatabaseAsync(databaseName),
    session,
    preferences,
    photoFiles,
    localFiles,
    images: createImages(localFiles),
    pickSpreadsheet: createSpreadsheetPicker(localFiles),
    printer,
    outbox,
    api: createApiClient(apiUrl),
    watchReconnect: createReconnectWatch(apiUrl),
    haptics,
    loadCamera: () => import('expo-camera'),
    openSystemSettings: () => Linking.openSettings(),
    DayPicker: PhoneDayPicker,
    PageView: PhonePageView,
  };
}

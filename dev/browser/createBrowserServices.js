import AsyncStorage from '@react-native-async-storage/async-storage';
import { enableScreens } from 'react-native-screens';
import { showToast } from '../../src/components/ToastHost.js';
import { createPhoneServices } from '../../src/services/createPhoneServices.js';
import { jsonSlot } from '../../src/services/smallStores.js';
import { BrowserDayPicker } from './BrowserDayPicker.js';
import { BrowserPageView } from './BrowserPageView.js';
import { browserFiles, browserPhotoFiles } from './files.js';
import { browserOutbox } from './outbox.js';
import { createBrowserPrinter } from './printer.js';
import { claimThisTab } from './singleTab.js';

/** The phone's services, with stand-ins for those that Expo lacks in a browser. */
export function createBrowserServices(settings) {
  // Detaches inactive tabs, which is the default on Android and iOS.
  enableScreens();
  const phone = createPhoneServices({ ...settings, localFiles: browserFiles });
  return {
    ...phone,
    connectDatabase: () => claimThisTab().then(phone.connectDatabase),
    session: jsonSlot(AsyncStorage, 'session'),
    photoFiles: browserPhotoFiles,
    printer: createBrowserPrinter(settings.printerUrl),
    outbox: browserOutbox,
    loadCamera: () => import('./bundledDecoder.js').then(phone.loadCamera),
    openSystemSettings: () => showToast('In a browser, allow the camera from the address bar.'),
    DayPicker: BrowserDayPicker,
    PageView: BrowserPageView,
  };
}

import { Platform } from 'react-native';
import { createPhoneServices } from '../src/services/createPhoneServices.js';
import { startApp } from '../src/startApp.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { startLazyCrashReports } from './lazyCrashReports.js';
import { withSeed } from './sample/withSeed.js';
import { devSettings } from './settings.js';

const options = { ...devSettings, reportFault: startLazyCrashReports(devSettings.sentryDsn) };
const services = Platform.OS === 'web' ? createBrowserServices(options) : createPhoneServices(options);

startApp(devSettings.loadSeed ? withSeed(services, devSettings.loadSeed) : services);

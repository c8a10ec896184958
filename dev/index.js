import { Platform } from 'react-native';
import { createPhoneServices } from '../src/services/createPhoneServices.js';
import { startApp } from '../src/startApp.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { withSeed } from './sample/withSeed.js';
import { devSettings } from './settings.js';

const services = Platform.OS === 'web' ? createBrowserServices(devSettings) : createPhoneServices(devSettings);

startApp(devSettings.loadSeed ? withSeed(services, devSettings.loadSeed) : services);

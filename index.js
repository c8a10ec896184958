import { startCrashReports } from './src/services/crashReports.js';
import { createPhoneServices } from './src/services/createPhoneServices.js';
import { startApp } from './src/startApp.js';

const reportFault = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

startApp(createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL, reportFault }));

import { createPhoneServices } from './src/services/createPhoneServices.js';
import { startApp } from './src/startApp.js';

startApp(
  createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
);

import Constants from 'expo-constants';

// A phone reaches the API on the machine that serves it the app.
const devMachine = () => globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];

const loadSampleShop = async () => (await import('./sample/sampleShop.js')).sampleShop(Date.now());
const wantsSample = process.env.EXPO_PUBLIC_DEV_SAMPLE === 'yes';

/** The browser tests and benchmarks set `rateleafDevSettings` before the page loads. */
export const devSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${devMachine()}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  printerUrl: process.env.EXPO_PUBLIC_DEV_PRINTER_URL,
  // The sample has a database of its own, so that `npm run dev` still starts empty.
  ...(wantsSample && { loadSeed: loadSampleShop, databaseName: 'sample-shop.db' }),
  ...globalThis.rateleafDevSettings,
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import * as SecureStore from 'expo-secure-store';
import { createScanLatch } from '../../src/components/camera/createScanLatch.js';
import { createReconnectWatch } from '../../src/services/connectivity.js';
import { startCrashReports } from '../../src/services/crashReports.js';
import { session } from '../../src/services/smallStores.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const watchReconnect = createReconnectWatch('https://api.shop.test');

test('the session token is written to secure storage only', async () => {
  await session.write({ token: 'secret' });
  expect(SecureStore.setItemAsync.mock.calls[0][1]).toContain('secret');
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('NetInfo probes our own health endpoint', () => {
  watchReconnect(jest.fn());
  expect(NetInfo.configure.mock.calls).toMatchObject([[{ reachabilityUrl: 'https://api.shop.test/health' }]]);
});

test('the reconnect listener fires once per offline-to-online transition', () => {
  const listener = jest.fn();
  watchReconnect(listener);
  const [emitState] = NetInfo.addEventListener.mock.calls[0];
  for (const isConnected of [true, false, true, true]) emitState({ isConnected });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('Sentry is not initialised without a DSN', () => {
  startCrashReports(undefined)(new Error('crash'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a Sentry event is stripped of user data', () => {
  startCrashReports('https://key@sentry.test/1');
  const event = Sentry.init.mock.calls[0][0].beforeSend({
    exception: { values: [{ type: 'TypeError', value: 'Ravi is undefined' }] },
    user: { email: 'Ravi@shop.test' },
    contexts: { device: { model: 'A15', name: "Ravi's phone" } },
  });
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(JSON.stringify(event)).not.toContain('Ravi');
});

test('a barcode counts again only after it has left the camera view', () => {
  const getTime = jest.fn();
  const latch = createScanLatch(getTime);
  const results = [0, 500, 1000, 1500, 4000].map((time) => {
    getTime.mockReturnValue(time);
    return latch.isNewScan('8901234567890');
  });
  expect(results).toEqual([true, false, false, false, true]);
});

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import App from '../../App.js';
import { buildShop } from '../../dev/sample/buildShop.js';
import { withSeed } from '../../dev/sample/withSeed.js';
import { createPhoneServices } from '../../src/services/createPhoneServices.js';
import { openSqliteConnection } from '../support/sqliteConnection.js';

const SEED = buildShop({ lists: { Retail: [{ name: 'Badam', sellPrice: 18900, code: '0012345678905' }] } });

const reportFault = jest.fn();

beforeEach(() => jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => {
      fireEvent.press(button);
    });
  }
}

async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function openTab(label) {
  const tab = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(tab));
}

function renderSeededApp(serviceOverrides) {
  render(<App services={withSeed({ ...createPhoneServices({ reportFault }), ...serviceOverrides }, () => SEED)} />);
}

/** Makes the next database connection reject `methodName` calls whose SQL matches the returned `failure.pattern`. */
async function injectSqlFailure(methodName) {
  const connection = await openSqliteConnection();
  const failure = { pattern: null };
  async function executeQuery(query, params) {
    if (failure.pattern?.test(query)) throw new Error('disk I/O error');
    return connection[methodName](query, params);
  }
  openDatabaseAsync.mockResolvedValueOnce({ ...connection, [methodName]: executeQuery });
  return failure;
}

const createCameraLoader = (granted) => async () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ granted, canAskAgain: false }) },
});

test('a new shop can share the PDF of its first invoice', async () => {
  render(<App services={createPhoneServices({ reportFault })} />);
  await pressButtons('Continue without account');
  await enterText('Shop name', 'Asha Stores');
  await pressButtons('Open my shop', 'New list');
  await enterText('List name', 'Retail');
  await pressButtons('Create', 'Add item');
  await enterText('Item name', 'Soap');
  await enterText('Selling price', '49.50');
  await pressButtons('Save', 'Back');
  await openTab('Invoices');
  await pressButtons('Create invoice', /Soap/, 'Review');
  await enterText('Customer name', 'Ravi');
  await pressButtons('Issue · ₹49.50', 'Issue as INV-0001', 'Share');

  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  expect(Sharing.shareAsync.mock.calls[0][0]).toBe('file:///cache/exports/INV-0001 Ravi.pdf');
  expect(Print.printToFileAsync.mock.calls[0][0].html).toMatch(/data:font\/ttf;base64,.*Asha Stores.*Soap.*₹49\.50/s);
  expect(reportFault).not.toHaveBeenCalled();
});

test('a database that fails to open shows an error with Retry', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  renderSeededApp();
  expect(await screen.findByText('Your shop could not be opened')).toBeOnTheScreen();
  await pressButtons('Retry');
  expect(await screen.findByText('Retail')).toBeOnTheScreen();
});

test('a failed write shows an error and preserves the input', async () => {
  const failure = await injectSqlFailure('runAsync');
  renderSeededApp();
  await pressButtons('New list');
  await enterText('List name', 'Wholesale');
  failure.pattern = /INSERT/;
  await pressButtons('Create');
  expect(await screen.findByText(/That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Wholesale');
});

test('the error boundary offers a way back to the first screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = await injectSqlFailure('getAllAsync');
  failure.pattern = /customerName/;
  renderSeededApp();
  await openTab('Invoices');
  await pressButtons('Back to the start');
  expect(await screen.findByText('Retail')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('going back with unsaved changes asks for confirmation', async () => {
  renderSeededApp();
  await pressButtons(/^Retail/, 'Add item');
  await enterText('Item name', 'Soap');
  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButtons('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a denied camera permission links to the system settings', async () => {
  renderSeededApp({ loadCamera: createCameraLoader(false) });
  await openTab('Scan');
  await pressButtons('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the platform's scan result opens the matching item", async () => {
  // Android reports the exact text in `raw`; iOS drops the leading zero of an EAN-13.
  const scanResult = Platform.OS === 'android' ? { raw: '0012345678905', data: 'parsed' } : { data: '012345678905' };
  renderSeededApp({ loadCamera: createCameraLoader(true) });
  await openTab('Scan');
  await screen.findByLabelText('Torch');
  await act(async () => fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', scanResult));
  expect(await screen.findByLabelText('Item name')).toHaveDisplayValue('Badam');
});

test('the native date picker sets a local calendar date', async () => {
  renderSeededApp();
  await openTab('Invoices');
  await pressButtons('Create invoice', 'Review', /^Date:/);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 3, 1, 0, 15)),
  );
  if (Platform.OS === 'ios') await pressButtons('Done');
  expect(await screen.findByText('01/04/2027')).toBeOnTheScreen();
});

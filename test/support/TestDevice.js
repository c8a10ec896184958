import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { BLANK_ITEM } from '@rateleaf/core/records.js';
import { selectRecords } from '../../src/database/records.js';
import { adoptSession, requestCode, verifyCode } from '../../src/store/accountThunks.js';
import { lookUp } from '../../src/store/commit.js';
import { blankDraft, issueInvoice } from '../../src/store/invoiceThunks.js';
import { saveItem } from '../../src/store/itemThunks.js';
import { launchStore } from '../../src/store/launchStore.js';
import { createList } from '../../src/store/listThunks.js';
import { setUpShop } from '../../src/store/shopThunks.js';
import { lookUpBacklog, syncOnce } from '../../src/store/syncThunks.js';
import { createMemoryPhotoFiles, createMemorySlot } from './memoryServices.js';
import { openSqliteConnection } from './sqliteConnection.js';
import { createTestNetwork } from './testNetwork.js';

const START_TIME = new Date(2027, 0, 8, 12).getTime();
const DEFAULT_LINE = { name: 'Soap', unit: 'pc', qty: 1, priceMinor: 2000 };

async function encodeFakeJpeg(uri) {
  const bytes = Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(uri), 0xff, 0xd9]);
  return { bytes, hash: createHash('sha256').update(bytes).digest('hex') };
}

/** The app's real store, database and sync code on SQLite, with in-memory services and a settable clock. */
export class TestDevice {
  time = START_TIME;

  static async create({ backend, databaseBytes, generateId = randomUUID } = {}) {
    const device = new TestDevice();
    device.backend = backend;
    device.network = createTestNetwork(backend);
    device.connection = await openSqliteConnection(databaseBytes);
    device.services = {
      now: () => device.time,
      newId: () => generateId(),
      connectDatabase: async () => device.connection,
      session: createMemorySlot(),
      preferences: createMemorySlot(),
      photoFiles: createMemoryPhotoFiles(),
      images: { toStoredPhoto: encodeFakeJpeg },
      outbox: { clear: async () => {} },
      api: device.network.apiClient,
      reportFault(error) {
        throw error;
      },
    };
    await device.restartApp();
    return device;
  }

  /** Returns a device with a shop profile and one empty price list, `listId`. */
  static async createWithShop(options) {
    const device = await TestDevice.create(options);
    await device.dispatch(
      setUpShop({ name: 'Asha Stores', currency: 'INR', language: 'en', dateFormat: 'DD/MM/YYYY' }),
    );
    device.listId = (await device.dispatch(createList({ name: 'Retail' }))).list.id;
    return device;
  }

  async restartApp() {
    this.store = await launchStore(this.services);
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  getState() {
    return this.store.getState();
  }

  readRecords(type) {
    return this.dispatch(lookUp((sql) => selectRecords(sql, type, 'WHERE deleted = 0 ORDER BY id')));
  }

  async readRecord(type, id) {
    return (await this.readRecords(type)).find((record) => record.id === id);
  }

  async readSortedValues(type, field) {
    return (await this.readRecords(type)).map((record) => record[field]).sort();
  }

  async countPendingChanges() {
    return (await this.dispatch(lookUpBacklog())).pendingCount;
  }

  async addItem(fields) {
    const original = { ...BLANK_ITEM, listId: this.listId };
    return (await this.dispatch(saveItem(original, { name: 'Soap', sellPrice: 2000, ...fields }))).item;
  }

  buildDraft(fields) {
    return { ...this.dispatch(blankDraft()), customer: { name: 'Ravi' }, lines: [DEFAULT_LINE], ...fields };
  }

  issueInvoice(draft = this.buildDraft()) {
    return this.dispatch(issueInvoice(draft, this.services.newId()));
  }

  async verifyEmail(email) {
    await this.dispatch(requestCode(email));
    return this.dispatch(verifyCode(email, this.backend.codeFor(email)));
  }

  async signIn(email) {
    await this.dispatch(adoptSession((await this.verifyEmail(email)).session));
  }

  async runSync() {
    assert.equal(await this.dispatch(syncOnce()), true, `sync failed with status "${this.getState().backup.status}"`);
  }
}

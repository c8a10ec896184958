import { TestDevice } from '../../support/TestDevice.js';
import { createTestBackend } from '../../support/testNetwork.js';

export const EMAIL = 'asha@shop.test';

/** Returns two synchronised devices of one account. `deviceA` created the shop and `item`. */
export async function createDevicePair() {
  const backend = await createTestBackend();
  const deviceA = await TestDevice.createWithShop({ backend });
  const deviceB = await TestDevice.create({ backend });
  deviceB.listId = deviceA.listId;
  const item = await deviceA.addItem();
  for (const device of [deviceA, deviceB]) {
    await device.signIn(EMAIL);
    await device.runSync();
  }
  return { backend, deviceA, deviceB, item };
}

export async function syncDevices(...devices) {
  for (const device of devices) await device.runSync();
}

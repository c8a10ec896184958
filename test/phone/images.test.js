import { ImageManipulator } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';
import { createImages } from '../../src/services/images.js';
import { localFiles } from '../../src/services/localFiles.js';
import { writeCacheFile } from './support/fakeFileSystem.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQI=') }));

const images = createImages(localFiles);

async function storePhoto(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: writeCacheFile('output.jpg', 'jpeg') }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  await images.toStoredPhoto('file:///cache/input.heic');
  return { resize: context.resize, saveAsync };
}

test('a landscape photo is resized by width only', async () => {
  expect((await storePhoto(4000, 3000)).resize).toHaveBeenCalledWith({ width: 1024 });
});

test('a portrait photo is resized by height only', async () => {
  expect((await storePhoto(3000, 4000)).resize).toHaveBeenCalledWith({ height: 1024 });
});

test('a small photo is not enlarged', async () => {
  expect((await storePhoto(800, 600)).resize).not.toHaveBeenCalled();
});

test('a photo is encoded as JPEG', async () => {
  expect((await storePhoto(800, 600)).saveAsync.mock.calls).toMatchObject([[{ format: 'jpeg' }]]);
});

test('capture sets useRenderInContext, which large views need on iOS', async () => {
  await images.capture('view');
  expect(captureRef.mock.calls).toMatchObject([['view', { format: 'png', useRenderInContext: true }]]);
});

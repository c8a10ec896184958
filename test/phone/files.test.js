import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { outbox } from '../../src/services/outbox.js';
import { photoFiles } from '../../src/services/photoFiles.js';
import { printer } from '../../src/services/printer.js';
import { Directory, listFileUris, Paths } from './support/fakeFileSystem.js';

const PDF_FILE = { name: 'Retail.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };

const createNativeError = (code) => Object.assign(new Error(code), { code });

test('toPdf requests A4 with margins', async () => {
  await printer.toPdf('<p>');
  expect(Print.printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842, margins: { top: 28 } });
});

test('toPdf deletes its temporary file', async () => {
  await printer.toPdf('<p>');
  expect(listFileUris()).toEqual([]);
});

test('print ignores a cancelled dialog', async () => {
  Print.printAsync.mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.print('<p>')).resolves.toBeUndefined();
});

test('print propagates other errors', async () => {
  Print.printAsync.mockRejectedValueOnce(createNativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.print('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('share passes a file URI and its MIME type', async () => {
  await outbox.share(PDF_FILE);
  expect(Sharing.shareAsync.mock.calls).toMatchObject([
    ['file:///cache/exports/Retail.pdf', { mimeType: 'application/pdf' }],
  ]);
});

test('share resolves to false when no app accepts the file', async () => {
  Sharing.shareAsync.mockRejectedValueOnce(createNativeError('ERR_SHARING_FAILED'));
  await expect(outbox.share(PDF_FILE)).resolves.toBe(false);
});

test('saving never overwrites an existing file', async () => {
  Paths.document.createFile('Retail.pdf').write([9]);
  Directory.pickDirectoryAsync.mockResolvedValueOnce(Paths.document);
  const saveFile = await outbox.chooseFolder();
  await saveFile(PDF_FILE);
  expect(listFileUris()).toEqual(['file:///documents/Retail.pdf', 'file:///documents/Retail (2).pdf']);
});

test('a cancelled directory picker resolves to null', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(createNativeError('ERR_PICKER_CANCELLED'));
  await expect(outbox.chooseFolder()).resolves.toBeNull();
});

test('photos are stored in the document directory', async () => {
  await photoFiles.write('hash', Uint8Array.of(1));
  await expect(photoFiles.uriOf('hash')).resolves.toBe('file:///documents/photos/hash.jpg');
});

test('removing a missing photo succeeds', async () => {
  await expect(photoFiles.remove('missing')).resolves.toBeUndefined();
});

test('clear deletes every photo and export', async () => {
  await photoFiles.write('hash', Uint8Array.of(1));
  await outbox.share(PDF_FILE);
  await photoFiles.clear();
  await outbox.clear();
  expect(listFileUris()).toEqual([]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativeFiles } from './files';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createNativeFiles();

function writeCacheFile(directoryName, fileName, content = 'content') {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, content: file.textSync() };
}

function stubPickedFile(content) {
  const cachedCopy = writeCacheFile('DocumentPicker', 'copy.json', content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });
  return cachedCopy;
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async () => writeCacheFile('Print', 'print.pdf', '%PDF-1'));
});

describe('sharePdf', () => {
  test('prints A4 with margins in the form that the platform reads', async () => {
    await files.sharePdf('<p>Total</p>', 'Gratuity.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith({
      width: 595,
      height: 842,
      ...Platform.select({
        ios: { html: '<p>Total</p>', margins: { top: 42, right: 42, bottom: 42, left: 42 } },
        android: { html: '<p>Total</p><style>@page { margin: 42pt; }</style>', textZoom: 100 },
      }),
    });
  });

  test.each(['Gratuity 2027-01-10.pdf', 'مكافأة نهاية الخدمة.pdf'])(
    'shares the PDF as %s',
    async (name) => {
      await files.sharePdf('<p>Total</p>', name);

      expect(getSharedFile()).toEqual({ name, mimeType: 'application/pdf', content: '%PDF-1' });
    },
  );

  test('replaces an earlier export with the same name', async () => {
    await files.sharePdf('<p>First</p>', 'Gratuity.pdf');
    printToFileAsync.mockResolvedValue(writeCacheFile('Print', 'second.pdf', '%PDF-2'));

    await files.sharePdf('<p>Second</p>', 'Gratuity.pdf');

    expect(getSharedFile().content).toBe('%PDF-2');
  });

  test('rejects without sharing when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('Rendering failed'));

    await expect(files.sharePdf('', 'Gratuity.pdf')).rejects.toThrow('Rendering failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('shareJson shares the text as a JSON file', async () => {
  await files.shareJson('{"title":"الإقامة"}', 'backup.json');

  expect(getSharedFile()).toEqual({
    name: 'backup.json',
    mimeType: 'application/json',
    content: '{"title":"الإقامة"}',
  });
});

describe('pickTextFile', () => {
  test('reads UTF-8 text', async () => {
    stubPickedFile('["الإقامة"]');

    expect(await files.pickTextFile(100)).toEqual({ status: 'picked', text: '["الإقامة"]' });
  });

  test('rejects Arabic text in Windows-1256', async () => {
    stubPickedFile(Uint8Array.of(0x22, 0xc7, 0xe1, 0xe5, 0xe6, 0xed, 0xc9, 0x22));

    await expect(files.pickTextFile(100)).rejects.toThrow();
  });

  test('drops a byte-order mark', async () => {
    stubPickedFile(Uint8Array.of(0xef, 0xbb, 0xbf, 0x7b, 0x7d));

    expect(await files.pickTextFile(100)).toEqual({ status: 'picked', text: '{}' });
  });

  test.each([
    [5, 'picked'],
    [4, 'tooLarge'],
  ])('a 5-byte file with maxByteCount %i is %s', async (maxByteCount, expectedStatus) => {
    stubPickedFile('12345');

    expect((await files.pickTextFile(maxByteCount)).status).toBe(expectedStatus);
  });

  test.each([5, 4])('deletes the cached copy with maxByteCount %i', async (maxByteCount) => {
    const cachedCopy = stubPickedFile('12345');

    await files.pickTextFile(maxByteCount);

    expect(cachedCopy.exists).toBe(false);
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickTextFile(100)).toEqual({ status: 'cancelled' });
  });

  test('offers the types that providers give a JSON file, and requests a copy', async () => {
    stubPickedFile('{}');

    await files.pickTextFile(100);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/json', 'application/octet-stream', 'text/*'],
      copyToCacheDirectory: true,
    });
  });
});

describe('deleteFile', () => {
  test('deletes the file', async () => {
    const photo = writeCacheFile('Camera', 'photo.jpg');

    await files.deleteFile(photo.uri);

    expect(photo.exists).toBe(false);
  });

  test('resolves for a missing file', async () => {
    const missingFile = new File(Paths.cache, 'missing.jpg');

    await expect(files.deleteFile(missingFile.uri)).resolves.toBeUndefined();
  });
});

describe('clearCache', () => {
  test('deletes photos, PDFs and backup files', async () => {
    for (const directoryName of ['Camera', 'ImageManipulator', 'DocumentPicker']) {
      writeCacheFile(directoryName, 'file');
    }
    await files.sharePdf('<p>Total</p>', 'Gratuity.pdf');
    await files.shareJson('{}', 'backup.json');

    await files.clearCache();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('keeps the files of other libraries', async () => {
    const otherFile = writeCacheFile('WebView', 'index');

    await files.clearCache();

    expect(otherFile.exists).toBe(true);
  });
});

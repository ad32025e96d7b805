import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExpoGoAndroidFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createExpoGoAndroidFiles();

function stubPickedFile(content) {
  const original = new File(Paths.document, 'backup.json');
  original.write(content);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [{ uri: copyToCacheDirectory ? 'file:///unreadable/copy.json' : original.uri }],
  }));
  return original;
}

test('shares a PDF whose printed file is unreadable', async () => {
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///unreadable/print.pdf',
    base64: base64 ? btoa('%PDF-1') : undefined,
  }));

  await files.sharePdf('<p>Total</p>', 'Gratuity.pdf');

  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe('%PDF-1');
});

test.each([
  [2, { status: 'picked', text: '{}' }],
  [1, { status: 'tooLarge' }],
])('picking a 2-byte file with maxByteCount %i gives %j', async (maxByteCount, expected) => {
  stubPickedFile('{}');

  expect(await files.pickTextFile(maxByteCount)).toEqual(expected);
});

test('keeps the picked file', async () => {
  const original = stubPickedFile('{}');

  await files.pickTextFile(100);

  expect(original.exists).toBe(true);
});

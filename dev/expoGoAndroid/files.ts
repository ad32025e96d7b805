import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { decodeUtf8 } from '../../src/domain/decodeUtf8';
import {
  createNativeFiles,
  createPrintOptions,
  prepareExportFile,
} from '../../src/services/native/files';
import type { Files } from '../../src/services/types';

/**
 * On Android, expo-print and expo-document-picker write to Expo Go's own cache directory, which a
 * project may not read. These methods get the same bytes without opening those files.
 */
export function createExpoGoAndroidFiles(): Files {
  return {
    ...createNativeFiles(),

    async sharePdf(html, fileName) {
      const { base64 } = await printToFileAsync({ ...createPrintOptions(html), base64: true });
      if (!base64) throw new Error('printToFileAsync returned no base64 content.');
      const exportFile = prepareExportFile(fileName);
      exportFile.write(base64, { encoding: 'base64' });
      await shareAsync(exportFile.uri, { mimeType: 'application/pdf' });
    },

    async pickTextFile(maxByteCount) {
      const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const original = new File(asset.uri);
      if (original.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text: decodeUtf8(await original.bytes()) };
    },
  };
}

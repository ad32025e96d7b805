import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { decodeUtf8 } from '../../domain/decodeUtf8';
import type { Files } from '../types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const PAGE_MARGIN_POINTS = 42;

// Android's type for a .json file depends on the system version and on the app that stored it.
const JSON_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

// A shared file stays here until clearCache: on Android the receiving app can read it after the
// share sheet has closed.
const EXPORT_DIRECTORY_NAME = 'Exports';

// The others belong to expo-camera, expo-image-manipulator, expo-print and expo-document-picker.
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'ImageManipulator',
  'Print',
  'DocumentPicker',
];

/** Android takes page margins only from CSS, and iOS from the `margins` option. */
export function createPrintOptions(html: string): FilePrintOptions {
  const margin = PAGE_MARGIN_POINTS;
  if (Platform.OS === 'android') {
    return {
      ...A4_SIZE_POINTS,
      html: `${html}<style>@page { margin: ${margin}pt; }</style>`,
      // A WebView otherwise applies the system font scale to the document.
      textZoom: 100,
    };
  }
  return {
    ...A4_SIZE_POINTS,
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createNativeFiles(): Files {
  return {
    async sharePdf(html, fileName) {
      const { uri } = await printToFileAsync(createPrintOptions(html));
      const exportFile = prepareExportFile(fileName);
      await new File(uri).move(exportFile, { overwrite: true });
      await shareAsync(exportFile.uri, { mimeType: 'application/pdf' });
    },

    async shareJson(text, fileName) {
      const exportFile = prepareExportFile(fileName);
      exportFile.write(text);
      await shareAsync(exportFile.uri, { mimeType: 'application/json' });
    },

    async pickTextFile(maxByteCount) {
      const result = await getDocumentAsync({ type: JSON_MIME_TYPES, copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) {
        return { status: 'cancelled' };
      }
      const cachedCopy = new File(asset.uri);
      try {
        // asset.size is absent when the document provider does not know it.
        if (cachedCopy.size > maxByteCount) {
          return { status: 'tooLarge' };
        }
        // File.text would keep a byte-order mark on Android.
        return { status: 'picked', text: decodeUtf8(await cachedCopy.bytes()) };
      } finally {
        deleteIfExists(cachedCopy);
      }
    },

    async deleteFile(uri) {
      deleteIfExists(new File(uri));
    },

    async clearCache() {
      for (const directoryName of CACHE_DIRECTORY_NAMES) {
        deleteIfExists(new Directory(Paths.cache, directoryName));
      }
    },
  };
}

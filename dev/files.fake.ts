import type { Files } from '../src/services/types';
import { delay } from './delay';

export interface FakeFiles extends Files {
  /** `content` is the HTML of a PDF or the text of a JSON file. */
  sharedFiles: { fileName: string; content: string }[];
  cachedUris: Set<string>;
  /** The content of the file that the user picks. Null cancels the picker. */
  textToPick: string | null;
  shouldFail: boolean;
  delayInMilliseconds: number;
}

export function createFakeFiles(): FakeFiles {
  async function accessFileSystem(): Promise<void> {
    if (files.delayInMilliseconds > 0) await delay(files.delayInMilliseconds);
    if (files.shouldFail) throw new Error('File access failed: shouldFail is true.');
  }

  async function shareFile(content: string, fileName: string): Promise<void> {
    await accessFileSystem();
    files.cachedUris.add(`file:///cache/${fileName}`);
    files.sharedFiles.push({ fileName, content });
  }

  const files: FakeFiles = {
    sharedFiles: [],
    cachedUris: new Set(),
    textToPick: null,
    shouldFail: false,
    delayInMilliseconds: 0,
    sharePdf: shareFile,
    shareJson: shareFile,
    async pickTextFile(maxByteCount) {
      await accessFileSystem();
      const text = files.textToPick;
      if (text === null) return { status: 'cancelled' };
      return new TextEncoder().encode(text).length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'picked', text };
    },
    deleteFile: async (uri) => void files.cachedUris.delete(uri),
    clearCache: async () => files.cachedUris.clear(),
  };
  return files;
}

import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';

import type { ExpiryReader } from '../types';

/** The iOS recogniser ignores EXIF rotation. Rendering applies that rotation to the pixels. */
async function saveUprightCopy(photoUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(photoUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync();
    return new File(uri);
  } finally {
    // Each holds a full-size bitmap in native memory until it is released.
    image?.release();
    context.release();
  }
}

export function createNativeExpiryReader(): ExpiryReader {
  return {
    async readText(photoUri) {
      const uprightCopy = await saveUprightCopy(photoUri);
      try {
        const textBlocks = await extractTextFromImage(uprightCopy.uri);
        return textBlocks.join('\n');
      } finally {
        uprightCopy.delete();
      }
    },
  };
}

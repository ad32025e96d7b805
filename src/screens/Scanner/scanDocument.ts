import { findExpiryDates, type ExpiryDates } from '../../domain/expiryDates';
import type { CameraHandle, Services } from '../../services/types';

export type ScanResult =
  | ({ outcome: 'datesFound' } & ExpiryDates)
  | { outcome: 'nothingFound' | 'recognizerUnavailable' | 'cameraFailed' };

/** Only dates leave this function: the photo is deleted and the recognised text is discarded. */
export async function scanDocument(
  camera: CameraHandle,
  { expiryReader, files }: Pick<Services, 'expiryReader' | 'files'>,
  today: string,
): Promise<ScanResult> {
  const photoUri = await camera.takePhoto().catch(() => null);
  if (photoUri === null) return { outcome: 'cameraFailed' };
  try {
    const dates = findExpiryDates(await expiryReader.readText(photoUri), today);
    return dates.candidateDates.length > 0
      ? { outcome: 'datesFound', ...dates }
      : { outcome: 'nothingFound' };
  } catch {
    return { outcome: 'recognizerUnavailable' };
  } finally {
    // A photo that cannot be deleted now is cleared with the cache at the next launch.
    await files.deleteFile(photoUri).catch(() => undefined);
  }
}

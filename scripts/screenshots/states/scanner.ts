import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

async function openScanner({ pressControl, t }: PreviewPage): Promise<void> {
  await pressControl(t('tabs.Reminders'), 'tab');
  await pressControl(t('reminders.add'));
  await pressControl(t('reminders.scanId'));
}

async function takePhoto(app: PreviewPage): Promise<void> {
  await openScanner(app);
  await app.pressControl(app.t('scanner.takePhoto'));
}

function createScannerState(
  name: string,
  navigate: ScreenState['navigate'],
  configureFakes?: ScreenState['configureFakes'],
): ScreenState {
  return { name: `scanner-${name}`, scenario: 'premium', navigate, configureFakes };
}

export const SCANNER_STATES: ScreenState[] = [
  createScannerState('asking', openScanner, ({ camera }) => {
    camera.requestPermission = () => new Promise(() => undefined);
  }),
  createScannerState('denied', openScanner, ({ camera }) => {
    camera.permission.status = 'denied';
  }),
  createScannerState('framing', openScanner),
  createScannerState('torch', async (app) => {
    await openScanner(app);
    await app.pressControl(app.t('scanner.torch'), 'switch');
  }),
  createScannerState('reading', takePhoto, ({ expiryReader }) => {
    expiryReader.delayInMilliseconds = 600_000;
  }),
  createScannerState('dates-found', takePhoto),
  createScannerState('dates-uncertain', takePhoto, ({ expiryReader }) => {
    expiryReader.text = 'Expiry Date: 02/09/2028\nExpiry Date: 14/11/2029';
  }),
  createScannerState('nothing-found', takePhoto, ({ expiryReader }) => {
    expiryReader.text = 'UNITED ARAB EMIRATES';
  }),
  createScannerState('recognizer-unavailable', takePhoto, ({ expiryReader }) => {
    expiryReader.isAvailable = false;
  }),
  createScannerState('camera-failed', openScanner, ({ camera }) => {
    camera.shouldFailToStart = true;
  }),
];

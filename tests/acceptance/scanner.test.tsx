import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { readStoredReminders, renderReminders } from '../reminderActions';
import { advanceTime, fillFields, pressControl, runAction } from '../renderApp';

const CONFLICTING_TEXT = 'Expiry Date: 02/09/2028\nExpiry Date: 14/11/2029';

async function renderEditor(configure) {
  const services = await renderReminders({ scenario: 'premiumWithoutData', configure });
  await pressControl('Add reminder');
  return services;
}

async function renderScanner(configure) {
  const services = await renderEditor(configure);
  await pressControl('Scan ID');
  return services;
}

async function scanCard(configure) {
  const services = await renderScanner(configure);
  await pressControl('Take photo');
  return services;
}

function denyCamera({ camera }) {
  camera.permission.status = 'denied';
}

function setRecognizedText(text) {
  return ({ expiryReader }) => (expiryReader.text = text);
}

function disableRecognizer({ expiryReader }) {
  expiryReader.isAvailable = false;
}

function delayRecognizer({ expiryReader }) {
  expiryReader.delayInMilliseconds = 2_000;
}

test('acceptance check 11: with camera access denied, Scan ID shows the permission message and the editor stays usable', async () => {
  const services = await renderEditor(denyCamera);
  await fillFields({ Title: 'My ID' });

  await pressControl('Scan ID');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await pressControl('Type the date');
  await fillFields({ 'Expiry date': '02/09/2028' });
  await pressControl('Save');
  expect(readStoredReminders(services)).toMatchObject([{ title: 'My ID', dueDate: '2028-09-02' }]);
});

describe('permission', () => {
  test('the reason is shown while the system asks', async () => {
    await renderScanner(({ camera }) => (camera.requestPermission = () => new Promise(() => {})));

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
  });

  test('allowing it shows the camera', async () => {
    const { camera } = await renderScanner();

    expect(camera.permission.promptCount).toBe(1);
    expect(screen.getByText('Fit the card in the frame')).toBeOnTheScreen();
  });

  test('a refusal that leaves the status undetermined is denied, with no second prompt', async () => {
    const requestPermission = jest.fn().mockResolvedValue('undetermined');
    const { device } = await renderScanner(({ camera }) => {
      camera.requestPermission = requestPermission;
    });

    await runAction(device.enterForeground);

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('Open settings opens the system settings', async () => {
    const { device } = await renderScanner(denyCamera);

    await pressControl('Open settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  test('a grant in the system settings shows the camera on return', async () => {
    const { camera, device } = await renderScanner(denyCamera);
    camera.permission.status = 'granted';

    await runAction(device.enterForeground);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('framing', () => {
  test('the shutter waits for the camera', async () => {
    await renderScanner(({ camera }) => (camera.startDelayInMilliseconds = 500));
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();

    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('the torch switch lights the torch', async () => {
    const { camera } = await renderScanner();

    await pressControl('Torch', 'switch');

    expect(camera.isTorchOn).toBe(true);
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('a reminder opened over the Scanner turns the torch off', async () => {
    const { camera, scheduler } = await renderReminders({ scenario: 'premium' });
    await pressControl('Add reminder');
    await pressControl('Scan ID');
    await pressControl('Torch', 'switch');

    await runAction(() => scheduler.tapNotification('passport'));

    expect(camera.isTorchOn).toBe(false);
  });

  test('the status bar is light only over the camera', async () => {
    const listStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style);
    await renderScanner();
    expect(listStyles()).toContain('light');

    await pressControl('Take photo');

    expect(listStyles()).toEqual(['auto']);
  });

  test('a double tap takes one photo', async () => {
    const { camera } = await renderScanner();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    await runAction(() => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(camera.photoCount).toBe(1);
  });

  test('the shutter is busy while the photo is read', async () => {
    await scanCard(delayRecognizer);

    expect(screen.getByText('Reading the dates')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo', busy: true })).toBeDisabled();
  });
});

describe('dates found', () => {
  test('the likely expiry is preselected among the dates', async () => {
    await scanCard();

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/2 September 2028/);
  });

  test('conflicting dates preselect nothing and cannot be confirmed yet', async () => {
    await scanCard(setRecognizedText(CONFLICTING_TEXT));

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this date' })).toBeDisabled();
  });

  test('the chosen date returns to the editor', async () => {
    await scanCard(setRecognizedText(CONFLICTING_TEXT));

    await pressControl(/2 September 2028/, 'radio');
    await pressControl('Use this date');

    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('02/09/2028');
  });

  test('the editor’s other fields are intact', async () => {
    const services = await renderEditor();
    await fillFields({ Title: 'Work ID', Person: 'Sara' });
    await pressControl('90 days', 'checkbox');

    await pressControl('Scan ID');
    await pressControl('Take photo');
    await pressControl('Use this date');
    await pressControl('Save');

    expect(readStoredReminders(services)).toMatchObject([
      { title: 'Work ID', person: 'Sara', dueDate: '2028-09-02', offsets: [30, 7, 1, 0] },
    ]);
  });

  test('a scan for a stored reminder updates that reminder', async () => {
    const services = await renderReminders({
      scenario: 'premiumWithoutData',
      reminders: [{ id: 'passport', type: 'passport', title: 'Passport', dueDate: '2027-08-14' }],
    });
    await pressControl(/Passport/);

    await pressControl('Scan ID');
    await pressControl('Take photo');
    await pressControl('Use this date');
    await pressControl('Save');

    expect(readStoredReminders(services)).toMatchObject([
      { id: 'passport', dueDate: '2028-09-02' },
    ]);
  });

  test('closing without confirming leaves the typed date', async () => {
    await renderEditor();
    await fillFields({ 'Expiry date': '01/05/2027' });
    await pressControl('Scan ID');
    await pressControl('Take photo');

    await pressControl('Close');

    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('01/05/2027');
  });
});

describe('failures', () => {
  test('nothing found suggests the other side and offers typing', async () => {
    await scanCard(setRecognizedText('UNITED ARAB EMIRATES'));

    expect(screen.getByText(/Try the other side/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the date' })).toBeOnTheScreen();
  });

  test('Scan again reads a second photo', async () => {
    const { expiryReader } = await scanCard(setRecognizedText(''));
    expiryReader.text = 'Expiry Date: 14/11/2029';

    await pressControl('Scan again');
    await pressControl('Take photo');

    expect(screen.getByRole('radio', { name: /14 November 2029/ })).toBeChecked();
  });

  test('an unavailable recogniser is explained', async () => {
    await scanCard(disableRecognizer);

    expect(screen.getByText('Scanning is not ready')).toBeOnTheScreen();
  });

  test('a camera that fails to start can be tried again', async () => {
    const { camera } = await renderScanner((fakes) => (fakes.camera.shouldFailToStart = true));
    expect(screen.getByText('The camera did not work')).toBeOnTheScreen();
    camera.shouldFailToStart = false;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a failed capture is explained', async () => {
    await scanCard(({ camera }) => (camera.shouldFailToCapture = true));

    expect(screen.getByText('The camera did not work')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test.each([
    ['dates are found', undefined],
    ['nothing is found', setRecognizedText('')],
    ['the recogniser fails', disableRecognizer],
  ])('the photo is deleted when %s', async (_, configure) => {
    const { camera, files } = await scanCard(configure);

    expect(camera.photoCount).toBe(1);
    expect([...files.cachedUris]).toEqual([]);
  });

  test('the photo is deleted when the Scanner closes during reading', async () => {
    const { expiryReader, files } = await scanCard(delayRecognizer);
    expect(files.cachedUris.size).toBe(1);

    await pressControl('Close');
    await advanceTime(expiryReader.delayInMilliseconds);

    expect([...files.cachedUris]).toEqual([]);
  });

  test('a photo that cannot be deleted does not lose the dates', async () => {
    await scanCard(({ files }) => {
      jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('File is locked'));
    });

    expect(screen.getByText('Is this the expiry date?')).toBeOnTheScreen();
  });

  test('only the confirmed date is stored', async () => {
    const { storage } = await scanCard();

    await pressControl('Use this date');
    await pressControl('Save');

    const storedText = [...storage.entries.values()].join();
    expect(storedText).toContain('2028-09-02');
    expect(storedText).not.toMatch(/1988|Resident Identity Card|photo/);
  });
});

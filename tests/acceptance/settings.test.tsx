import { screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';

import {
  fillFields,
  getTab,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from '../renderApp';

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function switchToArabic() {
  await pressControl(/^Language/);
  await pressControl('العربية', 'radio');
}

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

/** The direction that `element` inherits from its nearest ancestor that sets one. */
function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

function listLatinWords() {
  const text = screen.root
    .findAll((node) => node.type === 'Text')
    .flatMap((node) => node.children.filter((child) => typeof child === 'string'));
  return [...new Set(text.join(' ').match(/[A-Za-z]{2,}/g))];
}

describe('language', () => {
  afterEach(() => {
    I18nManager.isRTL = false;
  });

  test('acceptance check 10: switching to Arabic makes the layout right-to-left', async () => {
    await openSettings({ scenario: 'premium' });

    await switchToArabic();

    expect(getLayoutDirection(getTab('الإعدادات'))).toBe('rtl');
  });

  test('acceptance check 10: switching to Arabic changes all labels to Arabic', async () => {
    await renderApp({ scenario: 'premiumWithoutData' });
    for (const tabName of ['Reminders', 'Saved', 'Settings']) await openTab(tabName);

    await switchToArabic();

    expect(listLatinWords().filter((word) => word !== 'PDF')).toEqual([]);
  });

  test.each([
    [false, 'en', 'Calculate', 'ltr'],
    [false, 'ar', 'احسب', 'rtl'],
    [true, 'en', 'Calculate', 'ltr'],
    [true, 'ar', 'احسب', 'rtl'],
  ])('with isRTL %s, language %s lays out %s %s', async (isRTL, language, tabName, expected) => {
    I18nManager.isRTL = isRTL;

    await renderApp({ language });

    expect(getLayoutDirection(getTab(tabName))).toBe(expected);
  });

  test('the switch stays on the same screen', async () => {
    await openSettings();

    await switchToArabic();

    expect(getTab('الإعدادات')).toBeSelected();
  });

  test('the switch stores the native direction for the next launch', async () => {
    const services = await openSettings();

    await switchToArabic();

    expect(services.device.storedDirection).toBe('rtl');
  });

  test('the language survives a restart', async () => {
    const services = await openSettings();
    await switchToArabic();

    await restartApp(services);

    expect(getTab('احسب')).toBeOnTheScreen();
  });

  test('a failed write keeps the language and says so', async () => {
    await openSettings({ scenario: 'failedWrites' });

    await switchToArabic();

    expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
  });
});

describe('default pension rate', () => {
  test('a new rate is shown in its row', async () => {
    await openSettings();
    await pressControl(/^Default pension rate/);

    await fillFields({ 'Your share': '٥' });
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Default pension rate' })).toHaveTextContent(/\b5%/);
  });

  test('a rate above 100 is refused with the limit', async () => {
    await openSettings();
    await pressControl(/^Default pension rate/);

    await fillFields({ 'Your share': '101' });

    expect(screen.getByText('The most you can enter is 100.')).toBeOnTheScreen();
  });
});

describe('tracking', () => {
  function setSystemPrompt(hasSystemPrompt) {
    return { configure: (services) => (services.tracking.hasSystemPrompt = hasSystemPrompt) };
  }

  test('without a system prompt, the choice is changed in the app', async () => {
    await openSettings(setSystemPrompt(false));

    await pressControl(/^Ad tracking/);
    await pressControl('Allow tracking', 'radio');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('with a system prompt, the choice is changed in system settings', async () => {
    const services = await openSettings(setSystemPrompt(true));

    await pressControl(/^Ad tracking/);
    await pressControl('Open settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  test('a change made in system settings is read on return to the app', async () => {
    const services = await openSettings(setSystemPrompt(true));

    services.tracking.permission.status = 'granted';
    await runAction(services.device.enterForeground);

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

test('Sources links to the labour ministry', async () => {
  const services = await openSettings();

  await pressControl('Sources');
  await pressControl(/^Labour ministry/, 'link');

  expect(services.device.openedUrls).toEqual(['https://mohre.gov.ae']);
});

describe('Delete all data', () => {
  test('acceptance check 12: the Saved list is empty', async () => {
    await openSettings({ scenario: 'premium' });

    await deleteAllData();
    await openTab('Saved');

    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
  });

  test('acceptance check 12: the Reminders list is empty', async () => {
    await openSettings({ scenario: 'premium' });

    await deleteAllData();
    await openTab('Reminders');

    expect(screen.getByText('Never miss a renewal')).toBeOnTheScreen();
  });

  test('acceptance check 12: no notification remains scheduled', async () => {
    const { scheduler } = await openSettings({ scenario: 'premium' });
    expect(scheduler.listPending()).not.toEqual([]);

    await deleteAllData();

    expect(scheduler.listPending()).toEqual([]);
  });

  test('only the settings and the entitlement stay in storage', async () => {
    const { storage } = await openSettings({ scenario: 'unreadableRecords' });

    await deleteAllData();

    expect([...storage.entries.keys()].sort()).toEqual(['entitlement', 'settings']);
  });

  test('cached files are deleted', async () => {
    const { files } = await openSettings({ scenario: 'premium' });
    files.cachedUris.add('file:///cache/Gratuity.pdf');

    await deleteAllData();

    expect([...files.cachedUris]).toEqual([]);
  });

  test('cancelling deletes nothing', async () => {
    const { storage } = await openSettings({ scenario: 'premium' });
    const expectedKeys = [...storage.entries.keys()];

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect([...storage.entries.keys()]).toEqual(expectedKeys);
  });

  test('a scheduler failure is reported', async () => {
    const { scheduler } = await openSettings({ scenario: 'premium' });
    scheduler.shouldFail = true;

    await deleteAllData();

    expect(
      screen.getByText(/some notifications, files or preferences may remain/),
    ).toBeOnTheScreen();
  });
});

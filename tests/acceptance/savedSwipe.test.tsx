import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, openTab, pressControl, renderApp, runAction } from '../renderApp';
import { listSavedRows } from '../savedList';

const ENGLISH = { language: 'en', tabName: 'Saved', deleteLabel: 'Delete', openingDistance: -120 };
const ARABIC = { language: 'ar', tabName: 'المحفوظات', deleteLabel: 'حذف', openingDistance: 120 };

async function openSavedTab({ language, tabName }) {
  const services = await renderApp({ scenario: 'premium', language });
  await openTab(tabName);
  return services;
}

/** A positive `translationX` is towards the physical right. */
async function swipeRow(id, translationX, velocityX = 0) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(id), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await advanceTime(500);
}

function listDeleteButtons(name = 'Delete') {
  return screen.queryAllByRole('button', { name });
}

const { isRTL: initialIsRTL } = I18nManager;

afterEach(() => {
  I18nManager.isRTL = initialIsRTL;
});

describe.each([
  { ...ENGLISH, isRTL: false },
  { ...ENGLISH, isRTL: true },
  { ...ARABIC, isRTL: false },
  { ...ARABIC, isRTL: true },
])('in $language with I18nManager.isRTL $isRTL', (layout) => {
  beforeEach(() => {
    I18nManager.isRTL = layout.isRTL;
  });

  test('a swipe towards the start, Delete and a confirmation delete the row', async () => {
    const services = await openSavedTab(layout);

    await swipeRow('calculation-1', layout.openingDistance);
    await pressControl(layout.deleteLabel);
    await pressControl(layout.deleteLabel);

    expect(services.storage.entries.has('calculation:calculation-1')).toBe(false);
    expect(listSavedRows()).toHaveLength(4);
  });

  test('a swipe towards the end reveals nothing', async () => {
    await openSavedTab(layout);

    await swipeRow('calculation-1', -layout.openingDistance);

    expect(listDeleteButtons(layout.deleteLabel)).toHaveLength(0);
  });
});

test.each([
  ['a short, slow drag leaves the row closed', 0, 0],
  ['a short, fast flick opens the row', -900, 1],
])('%s', async (_description, velocityX, expectedButtonCount) => {
  await openSavedTab(ENGLISH);

  await swipeRow('calculation-1', -20, velocityX);

  expect(listDeleteButtons()).toHaveLength(expectedButtonCount);
});

test('swiping a second row closes the first', async () => {
  await openSavedTab(ENGLISH);

  await swipeRow('calculation-1', -120);
  await swipeRow('calculation-2', -120);

  expect(listDeleteButtons()).toHaveLength(1);
});

test('cancelling the confirmation closes the row', async () => {
  await openSavedTab(ENGLISH);
  await swipeRow('calculation-1', -120);
  await pressControl('Delete');

  await pressControl('Cancel');

  expect(listDeleteButtons()).toHaveLength(0);
});

test('a list opened in English swipes the other way after a switch to Arabic', async () => {
  await openSavedTab(ENGLISH);
  await openTab('Settings');
  await pressControl(/^Language/);
  await pressControl('العربية', 'radio');
  await openTab(ARABIC.tabName);

  await swipeRow('calculation-1', ARABIC.openingDistance);

  expect(listDeleteButtons(ARABIC.deleteLabel)).toHaveLength(1);
});

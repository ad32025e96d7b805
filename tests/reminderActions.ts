import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createReminder } from '../dev/sampleReminders';
import { seedReminders } from '../dev/seedRecords';
import { openTab, pressControl, renderApp, runAction } from './renderApp';

/** Launches the app on the Reminders tab, with `reminders` stored beside the scenario's own. */
export async function renderReminders({ reminders = [], configure, ...options } = {}) {
  const services = await renderApp({
    ...options,
    configure(fakes) {
      if (reminders.length > 0) seedReminders(fakes, reminders.map(createReminder));
      configure?.(fakes);
    },
  });
  await openTab(options.language === 'ar' ? 'التذكيرات' : 'Reminders');
  return services;
}

/** Chooses `optionLabel` on the iOS wheel or in the Android dialog of the field with that label. */
export async function pickOption(label: string, optionLabel: string) {
  const fieldName = new RegExp(`^${label}: `);
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressControl(fieldName);
  const picker = screen
    .getAllByLabelText(isWheel ? label : fieldName)
    .find((element) => element.props.items);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  const nativeEvent = isWheel ? { newValue: index, newIndex: index } : { position: index };
  await runAction(() => fireEvent(picker, isWheel ? 'change' : 'select', { nativeEvent }));
  if (isWheel) await pressControl('Done');
}

export function readStoredReminders({ storage }) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('reminder:'))
    .map(([, value]) => JSON.parse(value).data);
}

/** The pending notifications of reminders, without the one that asks to open the app. */
export function listPendingAlerts({ scheduler }) {
  return scheduler.listPending().filter(({ reminderId }) => reminderId !== null);
}

export async function buyLifetimePlan() {
  await pressControl(/Lifetime/, 'radio');
  await pressControl(/^Buy/);
}

import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as reminderFormSchema from '../../src/screens/ReminderEditor/reminderFormSchema';
import {
  buyLifetimePlan,
  pickOption,
  readStoredReminders,
  renderReminders,
} from '../reminderActions';
import {
  advanceTime,
  fillFields,
  pressControl,
  restartApp,
  openTab,
  runAction,
} from '../renderApp';

const PASSPORT = { id: 'passport', type: 'passport', title: 'My passport', dueDate: '2027-08-14' };
const THREE_PASSPORTS = ['a', 'b', 'c'].map((id) => ({ ...PASSPORT, id }));

async function openNewReminder(typeName, options) {
  const services = await renderReminders(options);
  await pressControl('Add reminder');
  await pickOption('Type', typeName);
  return services;
}

async function openStoredPassport(options) {
  const services = await renderReminders({ reminders: [PASSPORT], ...options });
  await pressControl(/My passport/);
  return services;
}

function listCheckedOffsets() {
  return screen
    .getAllByRole('checkbox', { checked: true })
    .map((chip) => chip.findByType('Text').props.children.replace('\u00A0', ' '));
}

describe('a new reminder', () => {
  test('is listed after Save and after a restart', async () => {
    const services = await openNewReminder('Passport');
    await fillFields({ Title: '  Old   passport ', 'Expiry date': '14082027' });

    await pressControl('Save');
    await restartApp(services);
    await openTab('Reminders');

    expect(screen.getByRole('button', { name: /^Old passport$/ })).toHaveTextContent(
      /216 days left/,
    );
  });

  test('cannot be saved without a date', async () => {
    await openNewReminder('Passport');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('cannot be saved with a title over 40 characters', async () => {
    await openNewReminder('Salary day');

    await fillFields({ Title: 'x'.repeat(41) });

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('gets the default title when the title is blank', async () => {
    const services = await openNewReminder('Other');
    await fillFields({ 'Due date': '01032027' });

    await pressControl('Save');

    expect(readStoredReminders(services)).toMatchObject([{ type: 'custom', title: 'Reminder' }]);
  });

  test('is stored once after a double tap on Save', async () => {
    const services = await openNewReminder('Salary day');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStoredReminders(services)).toHaveLength(1);
    expect(services.device.hapticCount).toBe(1);
  });

  test('keeps its input when the write fails', async () => {
    const services = await openNewReminder('Passport');
    await fillFields({ 'Expiry date': '14082027' });
    services.storage.shouldFailWrites = true;

    await pressControl('Save');

    expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('14/08/2027');
  });

  test('is saved by a purchase when premium lapsed while it was typed', async () => {
    const services = await openNewReminder('Residency', {
      scenario: 'premiumWithoutData',
      reminders: THREE_PASSPORTS,
    });
    await fillFields({ Title: 'Visa', 'Expiry date': '01032028' });
    await runAction(() => services.billing.emitOwnershipChange(null));
    await pressControl('Save');

    await buyLifetimePlan();

    expect(screen.getByRole('button', { name: /Visa/ })).toHaveTextContent(/1 Mar 2028/);
  });
});

test('typing does not render the whole form again', async () => {
  const createSchema = jest.spyOn(reminderFormSchema, 'createReminderFormSchema');
  await openNewReminder('Passport');
  expect(createSchema).toHaveBeenCalled();
  createSchema.mockClear();

  await fillFields({ Title: 'Travel', Person: 'Sara', 'Expiry date': '14082027' });

  expect(createSchema).not.toHaveBeenCalled();
});

describe('changing the type', () => {
  test('changes the default title', async () => {
    await openNewReminder('Passport');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Passport');
  });

  test('keeps an edited title', async () => {
    await openNewReminder('Passport');
    await fillFields({ Title: 'Travel' });

    await pickOption('Type', 'Residency');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel');
  });

  test.each([
    ['Residency', ['90 days', '30 days', '7 days', '1 day', 'On the day']],
    ['Passport', ['270 days', '210 days', '30 days', '7 days', '1 day', 'On the day']],
    ['Salary day', ['On the day']],
    ['Other', ['30 days', '7 days', '1 day', 'On the day']],
  ])('to %s selects its default offsets', async (typeName, expectedOffsets) => {
    await openNewReminder(typeName);

    expect(listCheckedOffsets()).toEqual(expectedOffsets);
  });

  test('keeps the chosen offsets that the new type offers', async () => {
    await openNewReminder('Passport');
    await pressControl('7 days', 'checkbox');

    await pickOption('Type', 'Other');

    expect(listCheckedOffsets()).toEqual(['30 days', '1 day', 'On the day']);
  });

  test('to a salary and back keeps the typed date', async () => {
    await openNewReminder('Passport');
    await fillFields({ 'Expiry date': '14082027' });

    await pickOption('Type', 'Salary day');
    await pickOption('Type', 'Passport');

    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('14/08/2027');
  });
});

describe('the schedule', () => {
  test('of a salary is a day of the month and no date', async () => {
    const services = await openNewReminder('Salary day');

    await pickOption('Day of the month', '31');
    await pressControl('Save');

    expect(readStoredReminders(services)).toMatchObject([{ dayOfMonth: 31, dueDate: null }]);
  });

  test('shows the date in words with the days left', async () => {
    await openNewReminder('Residency');

    await fillFields({ 'Expiry date': '29012027' });

    expect(screen.getByText('29 January 2027 · 19 days left')).toBeOnTheScreen();
  });

  test('shows the next alert and the later ones in words', async () => {
    await openNewReminder('Residency');

    await fillFields({ 'Expiry date': '29012027' });

    expect(screen.getByText('Next alert: 22 Jan, 9:00')).toBeOnTheScreen();
    expect(
      screen.getByText('Then 28 and 29 Jan. Earlier alerts have already passed.'),
    ).toBeOnTheScreen();
  });

  test('can be saved when every alert has passed, and says so', async () => {
    await openNewReminder('Residency');

    await fillFields({ 'Expiry date': '10012027' });

    expect(screen.getByText('No alerts left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('needs at least one offset', async () => {
    await openNewReminder('Salary day');

    await pressControl('On the day', 'checkbox');

    expect(screen.getByText('Choose at least one alert.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('shows a stored offset that the type does not offer', async () => {
    await openStoredPassport({ reminders: [{ ...PASSPORT, offsets: [0, 14] }] });

    expect(listCheckedOffsets()).toEqual(['14 days', 'On the day']);
  });
});

describe('Scan ID', () => {
  test.each([
    ['free', 'Passport'],
    ['premiumWithoutData', 'Other'],
  ])('is absent in the %s scenario for the type %s', async (scenario, typeName) => {
    await openNewReminder(typeName, { scenario });

    expect(screen.queryByRole('button', { name: 'Scan ID' })).not.toBeOnTheScreen();
  });

  test('replaces a typed date each time, also with the date of the scan before', async () => {
    await openNewReminder('Passport', { scenario: 'premiumWithoutData' });

    for (const typedDate of ['01012030', '01012031']) {
      await fillFields({ 'Expiry date': typedDate });
      await pressControl('Scan ID');
      await advanceTime(1_000);
      await pressControl('Take photo');
      await pressControl('Use this date');
    }

    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('02/09/2028');
  });
});

describe('a stored reminder', () => {
  test('can be edited after a lapse, beyond the free limit', async () => {
    await openStoredPassport({ scenario: 'lapsed' });
    await fillFields({ Title: 'Travel' });

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Travel/ })).toBeOnTheScreen();
  });

  test('is kept when its deletion is cancelled', async () => {
    const services = await openStoredPassport();
    await pressControl('Delete reminder');

    await pressControl('Cancel');

    expect(readStoredReminders(services)).toHaveLength(1);
  });

  test('is deleted without a question about its edits', async () => {
    await openStoredPassport();
    await fillFields({ Title: 'Travel' });
    await pressControl('Delete reminder');

    await pressControl('Delete');

    expect(screen.getByText('Never miss a renewal')).toBeOnTheScreen();
  });

  test('stays open when deleting it fails', async () => {
    const services = await openStoredPassport();
    services.storage.shouldFailWrites = true;
    await pressControl('Delete reminder');

    await pressControl('Delete');

    expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit reminder' })).toBeOnTheScreen();
  });

  test('is reported as gone when another editor has deleted it', async () => {
    const { scheduler } = await openStoredPassport({ scenario: 'premium' });
    await runAction(() => scheduler.tapNotification('salary'));
    await runAction(() => scheduler.tapNotification('passport'));
    await pressControl('Delete reminder');
    await pressControl('Delete');

    await pressControl('Close');

    expect(screen.getByText('This reminder is gone')).toBeOnTheScreen();
  });
});

describe('leaving the editor', () => {
  test('asks nothing when an edit was undone', async () => {
    await openStoredPassport();
    await pressControl('30 days', 'checkbox');
    await pressControl('30 days', 'checkbox');

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  test('keeps the edits on Keep editing', async () => {
    await openStoredPassport();
    await fillFields({ Title: 'Travel' });
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel');
  });

  test('leaves the reminder unchanged on Discard', async () => {
    await openStoredPassport();
    await fillFields({ Title: 'Travel' });
    await pressControl('Close');

    await pressControl('Discard');

    expect(screen.getByRole('button', { name: /My passport/ })).toBeOnTheScreen();
  });

  test('with the system back button asks first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStoredPassport();
    await fillFields({ Title: 'Travel' });

    await runAction(() => addListener.mock.calls.at(-1)[1]());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

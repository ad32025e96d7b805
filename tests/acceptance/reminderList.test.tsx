import { screen } from '@testing-library/react-native';

import { createBulkReminders } from '../../dev/sampleReminders';
import { COLORS } from '../../src/constants/theme';
import { buyLifetimePlan, renderReminders } from '../reminderActions';
import { pressControl, runAction } from '../renderApp';

const PASSPORT = { id: 'passport', type: 'passport', title: 'My passport', dueDate: '2027-01-18' };

function listRows() {
  return screen.getAllByRole('button', { name: /left|overdue|Due today/ });
}

test('acceptance check 7: a free user with 3 reminders taps add and the Paywall opens', async () => {
  await renderReminders({ scenario: 'freeAtLimits' });

  await pressControl('Add reminder');

  expect(screen.getByText('Mustahaq Premium')).toBeOnTheScreen();
});

test('after a purchase at the limit, the editor opens', async () => {
  await renderReminders({ scenario: 'freeAtLimits' });
  await pressControl('Add reminder');

  await buyLifetimePlan();

  expect(screen.getByRole('heading', { name: 'New reminder' })).toBeOnTheScreen();
});

test('at the most reminders that the app holds, add says so', async () => {
  await renderReminders({
    scenario: 'premiumWithoutData',
    reminders: createBulkReminders('en', '2027-01-10', 1_000),
  });

  await pressControl('Add reminder');

  expect(screen.getByText(/Mustahaq is full/)).toBeOnTheScreen();
});

test.each(['Emirates ID', 'Residency', 'Passport', 'Salary day'])(
  'the quick-add chip %s opens the editor with that type',
  async (typeName) => {
    await renderReminders();

    await pressControl(typeName);

    expect(screen.getByLabelText(`Type: ${typeName}`)).toBeOnTheScreen();
  },
);

test('a row shows the title, type, due date and days left', async () => {
  await renderReminders({ reminders: [PASSPORT] });

  expect(listRows()[0]).toHaveTextContent('My passportPassport · 18 Jan 20278 days left');
});

test('rows are in the order of their due dates', async () => {
  await renderReminders({ scenario: 'premium' });

  const badges = screen.getAllByText(/days (left|overdue)/).map((text) => text.props.children);

  expect(badges).toEqual([
    '4\u00A0days overdue',
    '18\u00A0days left',
    '19\u00A0days left',
    '216\u00A0days left',
  ]);
});

test.each([
  ['2027-01-09', '1 day overdue', 'error'],
  ['2027-01-10', 'Due today', 'warning'],
  ['2027-02-09', '30 days left', 'warning'],
  ['2027-02-10', '31 days left', 'textMuted'],
])('a reminder due on %s reads "%s" in the %s colour', async (dueDate, expectedText, colorName) => {
  await renderReminders({ reminders: [{ ...PASSPORT, dueDate }] });

  expect(screen.getByText(expectedText)).toHaveStyle({ color: COLORS.light[colorName] });
});

test('days left change at midnight', async () => {
  const { clock } = await renderReminders({ reminders: [PASSPORT] });

  await runAction(() => clock.advanceTo(new Date(2027, 0, 11, 0, 0, 1)));

  expect(screen.getByText('7 days left')).toBeOnTheScreen();
});

test('days left change on return to the foreground', async () => {
  const { clock, device } = await renderReminders({ reminders: [PASSPORT] });
  clock.setTime(new Date(2027, 0, 20, 8));

  await runAction(() => device.enterForeground());

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

test('a long list mounts only its first rows', async () => {
  await renderReminders({ scenario: 'largeData' });

  expect(listRows().length).toBeLessThan(20);
});

test('a free user sees how many free reminders are in use', async () => {
  await renderReminders({ reminders: [PASSPORT, { ...PASSPORT, id: 'second' }] });

  expect(screen.getByText('2 of 3 free reminders')).toBeOnTheScreen();
});

test('at the free limit, the count leads to the Paywall', async () => {
  await renderReminders({ scenario: 'freeAtLimits' });

  await pressControl('Add more with Premium');

  expect(screen.getByText('Keep every renewal for the whole family')).toBeOnTheScreen();
});

test('a premium user sees no free count', async () => {
  await renderReminders({ scenario: 'premiumWithoutData', reminders: [PASSPORT] });

  expect(screen.queryByText(/free reminders/)).not.toBeOnTheScreen();
});

test('after a lapse, the list says that reminders beyond the limit are kept', async () => {
  await renderReminders({ scenario: 'lapsed' });

  expect(screen.getByText(/You keep all your reminders/)).toBeOnTheScreen();
});

test('an unreadable record is reported above the readable ones', async () => {
  await renderReminders({ scenario: 'unreadableRecords' });

  expect(screen.getByText('1 reminder could not be read')).toBeOnTheScreen();
  expect(listRows()).toHaveLength(4);
});

import { screen } from '@testing-library/react-native';

import { renderReminders } from '../reminderActions';
import { pressControl } from '../renderApp';

const PASSPORT = { id: 'passport', type: 'passport', title: 'Own passport', dueDate: '2030-05-01' };

test('a touch dismisses the toast', async () => {
  await renderReminders({ reminders: [PASSPORT] });
  await pressControl(/Own passport/);
  await pressControl('Save');

  await pressControl('Reminder saved', 'alert');

  expect(screen.queryByText('Reminder saved')).not.toBeOnTheScreen();
});

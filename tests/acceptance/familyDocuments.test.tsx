import { screen } from '@testing-library/react-native';

import { buyLifetimePlan, readStoredReminders, renderReminders } from '../reminderActions';
import { fillFields, pressControl } from '../renderApp';

const OWN_PASSPORT = { id: 'own', type: 'passport', title: 'Own passport', dueDate: '2030-05-01' };
const SARA_RESIDENCY = {
  id: 'visa',
  type: 'residency',
  title: 'Visa',
  person: 'Sara',
  dueDate: '2027-03-14',
};

function createPassports(names) {
  return names.map((person) => ({ ...OWN_PASSPORT, id: person, title: 'Passport', person }));
}

function renderPremium(reminders) {
  return renderReminders({ scenario: 'premiumWithoutData', reminders });
}

function listStoredResidencies(services) {
  return readStoredReminders(services).filter(({ type }) => type === 'residency');
}

describe('the person', () => {
  test('is shown in the row', async () => {
    await renderPremium([SARA_RESIDENCY]);

    expect(screen.getByRole('button', { name: /Visa/ })).toHaveTextContent(/Sara/);
  });

  test('is suggested from the names in use', async () => {
    await renderPremium(createPassports(['Sara', 'Omar']));
    await pressControl('Add reminder');
    await fillFields({ Person: 'sa' });

    await pressControl('Sara');

    expect(screen.getByLabelText('Person')).toHaveDisplayValue('Sara');
  });

  test('is removed by clearing the field', async () => {
    const services = await renderPremium([SARA_RESIDENCY]);
    await pressControl(/Visa/);
    await fillFields({ Person: ' ' });

    await pressControl('Save');

    expect(readStoredReminders(services)[0]).not.toHaveProperty('person');
  });
});

describe('the person filter', () => {
  test('is absent with one person', async () => {
    await renderPremium([SARA_RESIDENCY]);

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test.each([
    ['Me', 'Own passport', 'Visa'],
    ['Sara', 'Visa', 'Own passport'],
  ])('on %s lists only that person', async (chipLabel, shownTitle, hiddenTitle) => {
    await renderPremium([OWN_PASSPORT, SARA_RESIDENCY]);

    await pressControl(chipLabel, 'radio');

    expect(screen.getByText(shownTitle)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenTitle)).not.toBeOnTheScreen();
  });

  test('fills in the person of a new reminder', async () => {
    await renderPremium([OWN_PASSPORT, SARA_RESIDENCY]);
    await pressControl('Sara', 'radio');

    await pressControl('Add reminder');

    expect(screen.getByLabelText('Person')).toHaveDisplayValue('Sara');
  });

  test('ends when the last reminder of its person is deleted', async () => {
    await renderPremium([OWN_PASSPORT, SARA_RESIDENCY]);
    await pressControl('Sara', 'radio');
    await pressControl(/Visa/);
    await pressControl('Delete reminder');

    await pressControl('Delete');

    expect(screen.getByText('Own passport')).toBeOnTheScreen();
  });

  test('shows the names after the sixth on request', async () => {
    await renderPremium(createPassports([...'ABCDEFGH']));

    await pressControl('2 more');

    expect(screen.getByRole('radio', { name: 'H' })).toBeOnTheScreen();
  });
});

describe('saving an Emirates ID', () => {
  async function saveSaraEmiratesId(expiryDate) {
    await pressControl('Add reminder');
    await fillFields({ Person: 'Sara', 'Expiry date': expiryDate });
    await pressControl('Save');
  }

  test('offers a residency reminder for the same date and person', async () => {
    const services = await renderReminders();
    await saveSaraEmiratesId('14032029');

    await pressControl('Add residency reminder');

    expect(listStoredResidencies(services)).toMatchObject([
      { person: 'Sara', dueDate: '2029-03-14' },
    ]);
  });

  test('adds only the Emirates ID when the offer is declined', async () => {
    await renderReminders();
    await saveSaraEmiratesId('14032029');

    await pressControl('Not now');

    expect(screen.getByText('1 of 3 free reminders')).toBeOnTheScreen();
  });

  test('shows no confirmation while the offer is open', async () => {
    await renderReminders();

    await saveSaraEmiratesId('14032029');

    expect(screen.queryByText('Reminder saved')).not.toBeOnTheScreen();
  });

  test('confirms the save once the offer is declined', async () => {
    await renderReminders();
    await saveSaraEmiratesId('14032029');

    await pressControl('Not now');

    expect(screen.getByText('Reminder saved')).toBeOnTheScreen();
  });

  test('offers nothing when the person has a residency reminder for that date', async () => {
    await renderReminders({ reminders: [SARA_RESIDENCY] });

    await saveSaraEmiratesId('14032027');

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  test('offers to move an earlier residency reminder instead of adding a second', async () => {
    const services = await renderReminders({ reminders: [SARA_RESIDENCY] });
    await saveSaraEmiratesId('14032029');

    await pressControl('Update it');

    expect(listStoredResidencies(services)).toMatchObject([
      { title: 'Visa', dueDate: '2029-03-14' },
    ]);
  });

  test('as the third free reminder, adds the residency after a purchase', async () => {
    await renderReminders({ reminders: createPassports(['Omar', 'Lina']) });
    await saveSaraEmiratesId('14032029');
    await pressControl('Add residency reminder');

    await buyLifetimePlan();

    expect(screen.getByRole('button', { name: /Residency/ })).toHaveTextContent(/14 Mar 2029/);
  });

  test('as the third free reminder, returns to the list when the Paywall is closed', async () => {
    await renderReminders({ reminders: createPassports(['Omar', 'Lina']) });
    await saveSaraEmiratesId('14032029');
    await pressControl('Add residency reminder');

    await pressControl('Close');

    expect(screen.getByText('3 of 3 free reminders')).toBeOnTheScreen();
  });
});

test.each([
  ['+1 year', '2028-03-14'],
  ['+2 years', '2029-03-14'],
  ['+5 years', '2032-03-14'],
  ['+10 years', '2037-03-14'],
])('Renewed with %s stores the date %s', async (chipLabel, expectedDate) => {
  const services = await renderReminders({ reminders: [SARA_RESIDENCY] });
  await pressControl(/Visa/);
  await pressControl('Renewed it?');

  await pressControl(chipLabel, 'radio');
  await pressControl('Save');

  expect(readStoredReminders(services)).toMatchObject([{ id: 'visa', dueDate: expectedDate }]);
});

test('only the passport that is too short for its holder’s residency is flagged', async () => {
  const shortPassport = { ...OWN_PASSPORT, dueDate: '2027-09-10' };
  await renderPremium([
    SARA_RESIDENCY,
    shortPassport,
    { ...shortPassport, id: 'sara', title: 'Her passport', person: 'Sara' },
  ]);

  expect(screen.getByRole('button', { name: /needs over 180 days left/ })).toHaveTextContent(
    /Her passport/,
  );
});

import { fireEvent, screen, within } from '@testing-library/react-native';

import { createLeaveEstimate, createNetEstimate } from '../../dev/sampleCalculations';
import { buyLifetimePlan } from '../reminderActions';
import { fillFields, pressControl, renderApp, runAction } from '../renderApp';
import {
  calculateGratuity,
  pressTwice,
  readStoredCalculations,
  renderSavedResult,
  SAVED_LABEL,
} from '../resultActions';

/** Leaves one saved calculation, and the label sheet of a second one open. */
async function openLabelSheet(estimate, scenario) {
  const services = await renderSavedResult(estimate, scenario);
  await pressControl('Calculate again');
  await pressControl('Calculate');
  await pressControl('Save');
  return services;
}

async function submitLabel(label) {
  await fillFields({ Label: label });
  const sheet = within(screen.getByLabelText('Name this calculation'));
  await runAction(() => fireEvent.press(sheet.getByRole('button', { name: 'Save' })));
}

function listStoredLabels(services) {
  return readStoredCalculations(services).map(({ label }) => label);
}

test('Save stores the result with the time of saving', async () => {
  const services = await renderApp();
  await calculateGratuity({ Label: 'Current job' });
  const savingTime = new Date(2027, 0, 10, 15);
  await runAction(() => services.clock.setTime(savingTime));

  await pressControl('Save');

  expect(readStoredCalculations(services)).toMatchObject([
    { label: 'Current job', createdAt: savingTime.toISOString(), result: { total: 49_549.32 } },
  ]);
});

test('the button shows the saved state', async () => {
  await renderApp();
  await calculateGratuity();

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('a double tap on Save stores once and opens no Paywall', async () => {
  const services = await renderApp();
  await calculateGratuity();

  await pressTwice('Save');

  expect(readStoredCalculations(services)).toHaveLength(1);
  expect(screen.queryByText('Mustahaq Premium')).not.toBeOnTheScreen();
});

test('a failed write is shown, and Save stays available', async () => {
  const services = await renderApp();
  await calculateGratuity();
  services.storage.shouldFailWrites = true;

  await pressControl('Save');

  expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('acceptance check 6: with one saved calculation, Save opens the Paywall and saves nothing', async () => {
  const services = await renderApp({ scenario: 'freeAtLimits' });
  await calculateGratuity({ Label: 'Second job' });

  await pressControl('Save');

  expect(screen.getByText('Mustahaq Premium')).toBeOnTheScreen();
  expect(listStoredLabels(services)).toEqual(['Current job']);
});

describe('the label sheet', () => {
  test('starts with the default label', async () => {
    await renderApp();
    await pressControl(/^Net Salary/);
    await fillFields({ 'Basic monthly salary': '10000' });
    await pressControl('Calculate');

    await pressControl('Save');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Net Salary');
  });

  test.each([
    ['  Summer   trip ', 'Summer trip'],
    ['Leave', ''],
    [' ', ''],
  ])('stores the text %j as the label %j', async (text, expectedLabel) => {
    const services = await openLabelSheet(createLeaveEstimate());

    await submitLabel(text);

    expect(listStoredLabels(services)).toEqual([SAVED_LABEL, expectedLabel]);
  });

  test('refuses a label of more than 40 characters', async () => {
    const services = await openLabelSheet(createNetEstimate());

    await submitLabel('x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(listStoredLabels(services)).toEqual([SAVED_LABEL]);
  });

  test('does not open before the Paywall at the free limit', async () => {
    await openLabelSheet(createNetEstimate(), 'free');

    expect(screen.getByText('Mustahaq Premium')).toBeOnTheScreen();
    expect(screen.queryByText('Name this calculation')).not.toBeOnTheScreen();
  });

  test('opens after a purchase at the free limit', async () => {
    const services = await openLabelSheet(createNetEstimate(), 'free');
    await buyLifetimePlan();

    await submitLabel('New offer');

    expect(listStoredLabels(services)).toEqual([SAVED_LABEL, 'New offer']);
  });

  test('keeps the typed label when it is closed', async () => {
    await openLabelSheet(createNetEstimate());
    await fillFields({ Label: 'New offer' });
    await pressControl('Close');

    await pressControl('Save');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('New offer');
  });
});

import { screen } from '@testing-library/react-native';

import {
  getGratuityCard,
  openForm,
  renderWithRememberedInputs,
  returnHome,
  SAMPLE_JOB,
  submitCalculation,
} from '../formActions';
import { fillFields, pressControl } from '../renderApp';

async function editAndGoBack(type) {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm(type);
  await fillFields(
    type === 'leave' ? { 'Start date': '01012021' } : { 'Basic monthly salary': '12,000' },
  );
  await pressControl('Back');
}

test.each(['gratuity', 'net', 'leave', 'settlement'])(
  'leaving the %s form with uncalculated input asks first',
  async (type) => {
    await editAndGoBack(type);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test('Keep editing keeps the input', async () => {
  await editAndGoBack('settlement');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Basic monthly salary')).toHaveDisplayValue('12,000');
});

test('Discard returns to Home', async () => {
  await editAndGoBack('settlement');

  await pressControl('Discard');

  expect(getGratuityCard()).toBeOnTheScreen();
});

test('leaving a prefilled form that was not edited does not ask', async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('settlement');

  await pressControl('Back');

  expect(getGratuityCard()).toBeOnTheScreen();
});

test('leaving a form after its result does not ask', async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('settlement');
  await submitCalculation({ 'Basic monthly salary': '12,000' });

  await returnHome();

  expect(getGratuityCard()).toBeOnTheScreen();
});

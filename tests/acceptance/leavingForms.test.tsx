import { fireEvent, screen } from '@testing-library/react-native';

import {
  getGratuityCard,
  openForm,
  renderWithRememberedInputs,
  returnHome,
  SAMPLE_JOB,
  submitCalculation,
} from '../formActions';
import { fillFields, pressControl, runAction, typeText } from '../renderApp';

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

test('leaving a form that was edited after its result asks first', async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('settlement');
  await submitCalculation();
  await pressControl('Back');
  await fillFields({ 'Basic monthly salary': '12,000' });

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a field that is reformatted as the result opens does not count as edited', async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('gratuity');
  await typeText('Basic monthly salary', '12000');
  const field = screen.getByLabelText('Basic monthly salary');
  await submitCalculation();
  await runAction(() => fireEvent(field, 'blur'));

  await returnHome();

  expect(getGratuityCard()).toBeOnTheScreen();
});

test('an end date shortcut counts as an edit', async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('gratuity');
  await pressControl('In 30 days');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

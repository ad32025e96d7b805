import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  getCalculateButton,
  openForm,
  renderWithRememberedInputs,
  SAMPLE_JOB,
} from '../formActions';
import { fillFields, pressControl, runAction, typeText } from '../renderApp';

const SALARY = 'Basic monthly salary';
const START_DATE = 'Start date';

beforeEach(async () => {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('gratuity');
});

test.each([
  [SALARY, 'AED 12,500/-', '12,500'],
  [SALARY, '١٢٬٥٠٠٫٧٥', '12,500.75'],
  [SALARY, '750,5', '750.50'],
  [START_DATE, '15032021', '15/03/2021'],
  [START_DATE, '3rd Sept 2022', '03/09/2022'],
  [START_DATE, '15 مارس 2021', '15/03/2021'],
])('%s reads "%s" as %s', async (label, text, expectedText) => {
  await fillFields({ [label]: text });

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  expect(getCalculateButton()).toBeEnabled();
});

test.each([
  [SALARY, '', /Enter an amount/],
  [SALARY, '-5000', /cannot be negative/],
  [SALARY, '12.500', /at most two decimals/],
  [SALARY, '1000000.01', /most you can enter is 1,000,000/],
  [SALARY, '$3,000', /in dirhams/],
  [SALARY, '1,2,3', /separators are out of place/],
  [SALARY, '1e4', /without letters/],
  [SALARY, '1'.repeat(101), /too long to be a number/],
  [START_DATE, '', /Enter a date/],
  [START_DATE, '15/03', /day, month and full year/],
  [START_DATE, '31/04/2022', /does not exist/],
  [START_DATE, '03/15/2021', /day before the month/],
  [START_DATE, '31/12/1969', /before 1970/],
  [START_DATE, '01/01/2100', /after 2099/],
  [START_DATE, '12/07/1448', /Hijri/],
  [START_DATE, 'Friday 15 March 2021', /weekday does not match/],
  [START_DATE, 'last spring', /not a date we can read/],
  ['Unpaid leave days', '2.5', /whole number of days/],
  ['Label', 'x'.repeat(41), /40 characters or fewer/],
])('%s refuses "%s", names the cause and keeps the text', async (label, text, expectedMessage) => {
  await fillFields({ [label]: text });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(getCalculateButton()).toBeDisabled();
});

test.each([
  [SALARY, '12,'],
  [START_DATE, '15/0'],
])('%s shows no error while "%s" is being typed', async (label, text) => {
  await typeText(label, text);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  [SALARY, '12,5000'],
  [START_DATE, '31042022'],
])('%s shows the error in "%s" at once, because typing more cannot fix it', async (label, text) => {
  await typeText(label, text);

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('an incomplete date gets its error on blur', async () => {
  await typeText(START_DATE, '15/03');

  await runAction(() => fireEvent(screen.getByLabelText(START_DATE), 'blur'));

  expect(screen.getByRole('alert')).toHaveTextContent(/day, month and full year/);
});

test('an error clears as it is fixed, before the field loses focus', async () => {
  await fillFields({ [SALARY]: '12k' });

  await typeText(SALARY, '12000');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a date is shown in words and not rewritten while it is typed', async () => {
  await typeText(START_DATE, '15032021');

  expect(screen.getByLabelText(START_DATE)).toHaveDisplayValue('15032021');
  expect(screen.getByText('15 March 2021')).toBeOnTheScreen();
});

test('deleting the last digit of 9,000 leaves 900', async () => {
  await fillFields({ [SALARY]: '9,00' });

  expect(screen.getByLabelText(SALARY)).toHaveDisplayValue('900');
});

test('the date picker replaces an invalid date', async () => {
  await fillFields({ [START_DATE]: '31/04/2022' });

  await pressControl('Pick from the calendar: Start date');
  await pressControl('Select date');
  if (Platform.OS === 'ios') await pressControl('Done');

  expect(screen.getByLabelText(START_DATE)).toHaveDisplayValue('15/03/2021');
  expect(getCalculateButton()).toBeEnabled();
});

test('a keystroke re-renders no other field', async () => {
  const getOtherFieldProps = () => screen.getByLabelText('End date').props;
  const propsBefore = getOtherFieldProps();

  await typeText(START_DATE, '01/01/202');
  await typeText(START_DATE, '01/01/2021');
  await typeText(SALARY, '12000');

  // Each render of a field creates a new handler.
  expect(getOtherFieldProps().onChangeText).toBe(propsBefore.onChangeText);
});

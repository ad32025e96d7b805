import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';

import { getCalculateButton, openForm, renderWithRememberedInputs } from '../formActions';
import { advanceTime, fillFields, pressControl, renderApp, typeText } from '../renderApp';

const DIFFERING_BASES = { basicSalary: 15_000, housing: 6_000, other: 4_000, pensionOn: true };
const QUESTION_TOP = 900;

beforeEach(() => {
  jest.mocked(TextInput.prototype.focus).mockClear();
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, onSuccess) => onSuccess(0, QUESTION_TOP));
});

describe('a touch on the disabled Calculate button', () => {
  test('shows the errors of untouched fields', async () => {
    await renderApp();
    await openForm('gratuity');

    await pressControl('Calculate');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(getCalculateButton()).toBeDisabled();
  });

  test('focuses the first invalid field', async () => {
    await renderApp();
    await openForm('gratuity');
    await fillFields({ 'Basic monthly salary': '9000', 'Unpaid leave days': 'x' });

    await pressControl('Calculate');

    const [focusedInput] = jest.mocked(TextInput.prototype.focus).mock.contexts;
    expect(focusedInput.props['aria-label']).toBe('Start date');
  });
});

test.each(['Calculate', 'Choose a pension salary'])(
  'a touch on "%s" scrolls to the unanswered question',
  async (name) => {
    await renderWithRememberedInputs(DIFFERING_BASES);
    await openForm('net');

    await pressControl(name);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
      expect.objectContaining({ y: QUESTION_TOP - 20 }),
    );
  },
);

describe('the screen reader', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  test('speaks an error as it appears', async () => {
    await renderApp();
    await openForm('gratuity');

    await typeText('Start date', '31022020');

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/does not exist/),
    );
  });

  test('speaks no error on the keystroke that makes a field valid', async () => {
    await renderApp();
    await openForm('gratuity');
    jest.mocked(announceForAccessibility).mockClear();

    // Outside an asynchronous act, the new text renders before its validation ends, as on a phone.
    fireEvent.changeText(screen.getByLabelText('Basic monthly salary'), '9');
    await advanceTime(0);

    expect(announceForAccessibility).not.toHaveBeenCalled();
  });
});

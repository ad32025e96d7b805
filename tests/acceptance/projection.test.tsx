import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCalculation, createGratuityEstimate } from '../../dev/sampleCalculations';
import { seedCalculations } from '../../dev/seedRecords';
import { openTab, pressControl, renderApp, runAction } from '../renderApp';

const CHART_WIDTH = 320;

/** Opens the result for 9,000 basic from 1 January 2020 to 31 December 2026: AED 49,549.32. */
async function openSevenYearResult() {
  const calculation = createCalculation(createGratuityEstimate(), 'Current job');
  await renderApp({ configure: (services) => seedCalculations(services, [calculation]) });
  await openTab('Saved');
  await pressControl(/Current job/);
  await runAction(() =>
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } }),
  );
}

function getChart() {
  return screen.getByRole('adjustable', { name: 'Leaving date' });
}

async function dragChartTo(x) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId('projectionPan'), [
      { state: State.BEGAN, x: 200 },
      { state: State.ACTIVE, x: 195 },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

test.each([
  ['+3 months', 'Leaving on 31 Mar 2027: AED 51,768.49, AED 2,219.17 more'],
  ['+6 months', 'Leaving on 30 Jun 2027: AED 54,012.33, AED 4,463.01 more'],
  ['+12 months', 'Leaving on 31 Dec 2027: AED 58,549.32, AED 9,000.00 more'],
])('%s shows that date’s amount and the difference', async (choice, expectedText) => {
  await openSevenYearResult();

  await pressControl(choice, 'radio');

  expect(getChart()).toHaveAccessibilityValue({ text: expectedText });
});

test('dragging past the end of the chart selects its last date', async () => {
  await openSevenYearResult();

  await dragChartTo(CHART_WIDTH + 50);

  expect(screen.getByText('Leaving on 31 Dec 2029')).toBeOnTheScreen();
});

test('dragging to the first year shows that the whole gratuity would be lost', async () => {
  await openSevenYearResult();

  await dragChartTo(20);

  expect(screen.getByText('AED 49,549.32 less')).toBeOnTheScreen();
});

test('a screen reader moves the date by a month', async () => {
  await openSevenYearResult();

  await runAction(() =>
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(screen.getByText('Leaving on 31 Jan 2028')).toBeOnTheScreen();
});

test.each(['30 Dec 2020', '29 Dec 2024', '25 Jun 2045'])(
  'the milestone %s is marked',
  async (date) => {
    await openSevenYearResult();

    expect(screen.getByText(date)).toBeOnTheScreen();
  },
);

test('choosing the cap date shows 24 months of basic salary', async () => {
  await openSevenYearResult();

  await pressControl(/^Cap/);

  expect(screen.getByText('AED 216,000.00')).toBeOnTheScreen();
});

test('the projection says that it assumes today’s salary', async () => {
  await openSevenYearResult();

  expect(screen.getByText(/assumes today’s salary/)).toBeOnTheScreen();
});

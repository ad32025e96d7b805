import { screen } from '@testing-library/react-native';

import { seedCalculations, seedRememberedInputs } from '../dev/seedRecords';
import { createCalculation } from '../dev/sampleCalculations';
import { fillFields, openTab, pressControl, renderApp } from './renderApp';

const HOME_BUTTON_NAMES = {
  gratuity: /^Gratuity/,
  net: /^Net Salary/,
  leave: /^Leave/,
  settlement: /^Leaving your job/,
};

export const SAMPLE_JOB = { basicSalary: 9_000, startDate: '2020-01-01' };

export function renderWithRememberedInputs(inputs, options = {}) {
  return renderApp({ configure: (services) => seedRememberedInputs(services, inputs), ...options });
}

export function openForm(type: keyof typeof HOME_BUTTON_NAMES) {
  return pressControl(HOME_BUTTON_NAMES[type]);
}

/** Launches the app with one saved calculation, and opens its form with Calculate again. */
export async function reopenSavedEstimate(estimate, rememberedInputs = {}) {
  const services = await renderApp({
    configure(fakes) {
      seedRememberedInputs(fakes, rememberedInputs);
      seedCalculations(fakes, [createCalculation(estimate, 'My label')]);
    },
  });
  await openTab('Saved');
  await pressControl(/^My label/);
  await pressControl('Calculate again');
  return services;
}

export async function submitCalculation(textsByLabel = {}) {
  await fillFields(textsByLabel);
  await pressControl('Calculate');
}

/** Goes back from a result, through its form. */
export async function returnHome() {
  await pressControl('Back');
  await pressControl('Back');
}

export function getCalculateButton() {
  return screen.getByRole('button', { name: 'Calculate' });
}

export function getGratuityCard() {
  return screen.getByRole('button', { name: HOME_BUTTON_NAMES.gratuity });
}

/** The main figure is the first number on a result. Its text is wrapped in bidi isolates. */
export function getMainFigure() {
  const [figure] = screen.getAllByText(/^\u2066−?[\d,.]+\u2069$/);
  return figure.props.children.slice(1, -1);
}

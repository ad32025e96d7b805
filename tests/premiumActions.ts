import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressControl, renderApp } from './renderApp';

export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** Launches the app and opens the Paywall from Settings. */
export async function renderPaywall(options = {}) {
  const services = await renderSettings(options);
  await pressControl('See plans');
  return services;
}

/** Finds the Paywall by its Restore button, which it has in every state. */
export function queryPaywall() {
  return screen.queryByRole('button', { name: 'Restore' });
}

/** Goes from the Calculate tab to a result of AED 21,019.18. */
export async function showGratuityResult(label = '') {
  await pressControl(/^Gratuity/);
  await fillFields({
    'Basic monthly salary': '10000',
    'Start date': '01/01/2020',
    'End date': '31/12/2022',
    Label: label,
  });
  await pressControl('Calculate');
}

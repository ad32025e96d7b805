import { fireEvent, screen } from '@testing-library/react-native';

import { createCalculation } from '../dev/sampleCalculations';
import { seedCalculations } from '../dev/seedRecords';
import { CALCULATION_KEY_PREFIX } from '../src/stores/persistence/recordFormat';
import { fillFields, openTab, pressControl, renderApp, runAction } from './renderApp';

export const SAVED_LABEL = 'My estimate';

/** From Home to an unsaved result of AED 49,549.32, unless `fields` changes the inputs. */
export async function calculateGratuity(fields = {}) {
  await pressControl(/^Gratuity/);
  await fillFields({
    'Basic monthly salary': '9000',
    'Start date': '01/01/2020',
    'End date': '31/12/2026',
    ...fields,
  });
  await pressControl('Calculate');
}

export async function openSavedResult() {
  await openTab('Saved');
  await pressControl(new RegExp(SAVED_LABEL));
}

/** Launches the app with `estimate` saved, and opens it from the Saved tab. */
export async function renderSavedResult(estimate, scenario = 'premiumWithoutData') {
  const services = await renderApp({
    scenario,
    configure: (fakes) => seedCalculations(fakes, [createCalculation(estimate, SAVED_LABEL)]),
  });
  await openSavedResult();
  return services;
}

/** Both presses arrive before the app renders again. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function readStoredRecords({ storage }, keyPrefix) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text).data);
}

export function readStoredCalculations(services) {
  return readStoredRecords(services, CALCULATION_KEY_PREFIX);
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { FakeServices } from '../dev/createFakeServices';
import { createScenarioServices, type ScenarioName } from '../dev/scenarios';
import { App } from '../src/App';
import type { Language } from '../src/domain/language';
import { TAB_ROLE } from '../src/navigation/TabBar';

/** Noon, local time, on 10 January 2027. */
const DEFAULT_NOW = new Date(2027, 0, 10, 12);

interface AppOptions {
  scenario?: ScenarioName;
  language?: Language;
  now?: Date;
  /** Changes the fakes, or seeds more records, before the app launches. */
  configure?: (services: FakeServices) => void;
}

/** Launches the real App on fakes, and returns them once the launch has settled. */
export async function renderApp({
  scenario = 'free',
  language = 'en',
  now = DEFAULT_NOW,
  configure,
}: AppOptions = {}): Promise<FakeServices> {
  const services = createScenarioServices(scenario, { platform: Platform.OS, language, now });
  configure?.(services);
  await launchApp(services);
  return services;
}

/** Closes the app and launches a second one over the same fakes. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

async function launchApp(services: FakeServices) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await advanceTime(0);
}

/** Runs pending promises, and the timers that are due within `milliseconds`. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `action`, such as an event from a fake, and waits for what it starts. */
export async function runAction(action: () => void) {
  await act(async () => action());
  await advanceTime(0);
}

/** Presses the control with that accessible name. Use a RegExp for a card with several texts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export async function openTab(name: string) {
  await runAction(() => fireEvent.press(getTab(name)));
}

/** Replaces a field's text and keeps the focus in it. */
export async function typeText(label: string | RegExp, text: string) {
  await runAction(() => fireEvent(screen.getByLabelText(label), 'focus'));
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Replaces each field's text and leaves the field. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
    await runAction(() => fireEvent(screen.getByLabelText(label), 'blur'));
  }
}

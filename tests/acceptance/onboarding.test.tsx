import { screen } from '@testing-library/react-native';

import { getTab, pressControl, renderApp, restartApp } from '../renderApp';

function setSystemPrompt(hasSystemPrompt) {
  return (services) => {
    services.tracking.hasSystemPrompt = hasSystemPrompt;
  };
}

async function reachTrackingStep(hasSystemPrompt) {
  const services = await renderApp({
    scenario: 'freshInstall',
    configure: setSystemPrompt(hasSystemPrompt),
  });
  await pressControl('Continue');
  await pressControl('Accept');
  return services;
}

function readStoredSettings(services) {
  return JSON.parse(services.storage.entries.get('settings')).data;
}

test('a fresh install starts in the device language', async () => {
  await renderApp({ scenario: 'freshInstall', language: 'ar' });

  expect(screen.getByRole('radio', { name: 'العربية' })).toBeChecked();
});

test('choosing Arabic changes the text at once', async () => {
  await renderApp({ scenario: 'freshInstall' });

  await pressControl('العربية', 'radio');

  expect(screen.getByRole('button', { name: 'متابعة' })).toBeOnTheScreen();
});

test('the disclaimer says that the app has no link to any government body', async () => {
  await renderApp({ scenario: 'freshInstall' });

  await pressControl('Continue');

  expect(
    screen.getByText(/no link to the labour ministry or any government body/),
  ).toBeOnTheScreen();
});

test.each([
  ['Allow tracking', 'granted'],
  ['Don’t allow', 'denied'],
])('without a system prompt, %s stores the tracking status %s', async (label, expectedStatus) => {
  const services = await reachTrackingStep(false);

  await pressControl(label);

  expect(readStoredSettings(services).trackingStatus).toBe(expectedStatus);
});

test('with a system prompt, the app offers no choice of its own', async () => {
  await reachTrackingStep(true);

  expect(screen.queryByRole('button', { name: 'Allow tracking' })).not.toBeOnTheScreen();
});

test('with a system prompt, Continue stores the answer given to the system', async () => {
  const services = await reachTrackingStep(true);
  services.tracking.permission.promptAnswer = 'denied';

  await pressControl('Continue');

  expect(readStoredSettings(services).trackingStatus).toBe('denied');
});

test('a restart after onboarding opens Home', async () => {
  const services = await reachTrackingStep(false);
  await pressControl('Allow tracking');

  await restartApp(services);

  expect(getTab('Calculate')).toBeSelected();
});

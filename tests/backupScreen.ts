import { openTab, press, renderApp } from './renderApp';

export async function openBackupScreen(scenario) {
  const services = await renderApp({ scenario });
  await openTab('Settings');
  await press('Backup and restore');
  return services;
}

/** Null cancels the picker. */
export async function pickFile(services, text) {
  services.files.textToPick = text;
  await press('Restore from a file');
}

import { openTab, pressControl, renderApp } from './renderApp';

export async function openBackupScreen(scenario) {
  const services = await renderApp({ scenario });
  await openTab('Settings');
  await pressControl('Backup and restore');
  return services;
}

/** Null cancels the picker. */
export async function pickFile(services, text) {
  services.files.textToPick = text;
  await pressControl('Restore from a file');
}

import { advanceTime, openTab, pressControl, renderApp } from './renderApp';

/** A backup or restore starts in the frame after its button shows a spinner. */
const START_DELAY_IN_MILLISECONDS = 40;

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

export async function saveBackup(services) {
  await pressControl('Save a backup');
  await advanceTime(START_DELAY_IN_MILLISECONDS);
  return services.files.sharedFiles[0];
}

export async function confirmRestore() {
  await pressControl('Restore data');
  await advanceTime(START_DELAY_IN_MILLISECONDS);
}

import { createSampleCalculations } from '../../../dev/sampleCalculations';
import { createBulkReminders, createSampleReminders } from '../../../dev/sampleReminders';
import type { ScenarioName } from '../../../dev/scenarios';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_CALCULATION_COUNT,
  MAX_REMINDER_COUNT,
} from '../../../src/constants/limits';
import { serializeBackup, type UserData } from '../../../src/domain/backupFile';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

const TODAY = '2027-01-10';

function createBackupText(changes: Partial<UserData> = {}): string {
  const backup = {
    createdAt: '2027-01-09T08:00:00.000Z',
    calculations: createSampleCalculations('en'),
    reminders: createSampleReminders('en', TODAY),
    rememberedInputs: { basicSalary: 9_000, startDate: '2020-01-01' },
    ...changes,
  };
  return serializeBackup(backup, '');
}

async function openBackup({ pressControl, t }: PreviewPage): Promise<void> {
  await pressControl(t('tabs.Settings'), 'tab');
  await pressControl(t('backup.title'));
}

function createFileState(name: string, scenario: ScenarioName, text: string): ScreenState {
  return {
    name: `backup-${name}`,
    scenario,
    async navigate(app) {
      await openBackup(app);
      const button = await app.findControl(app.t('backup.chooseFile'));
      const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), button.click()]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
      await app.page
        .getByText(app.t('backup.onThisPhone'), { exact: true })
        .waitFor({ state: 'detached' });
    },
  };
}

const SAMPLE_TEXT = createBackupText();
const OVER_LIMIT_TEXT = createBackupText({
  calculations: createSampleCalculations('en', MAX_CALCULATION_COUNT + 120),
  reminders: createBulkReminders('en', TODAY, MAX_REMINDER_COUNT),
});

export const BACKUP_STATES: ScreenState[] = [
  { name: 'backup-overview', scenario: 'premium', navigate: openBackup },
  { name: 'backup-empty', scenario: 'free', navigate: openBackup },
  { name: 'backup-unreadable-records', scenario: 'unreadableRecords', navigate: openBackup },
  createFileState('preview', 'premiumWithoutData', SAMPLE_TEXT),
  createFileState('preview-free', 'free', SAMPLE_TEXT),
  createFileState('preview-nothing-new', 'premium', SAMPLE_TEXT),
  createFileState('preview-extreme-values', 'largeData', OVER_LIMIT_TEXT),
  createFileState('refusal-not-json', 'free', '%PDF-1.7'),
  createFileState('refusal-not-backup', 'free', '{}'),
  createFileState('refusal-damaged', 'free', SAMPLE_TEXT.slice(0, -100)),
  createFileState('refusal-newer', 'free', SAMPLE_TEXT.replace('"version":1', '"version":2')),
  createFileState('refusal-too-large', 'free', ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1)),
];

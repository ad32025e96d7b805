import type { ReminderType } from '../../../src/domain/reminder';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

type Step = (app: PreviewPage) => Promise<void>;
type StateOptions = Omit<ScreenState, 'name' | 'navigate'>;

/** A state that `steps` reach from the Reminders tab. */
function createState(name: string, options: StateOptions, ...steps: Step[]): ScreenState {
  return {
    name,
    ...options,
    async navigate(app) {
      await app.pressControl(app.t('tabs.Reminders'), 'tab');
      for (const step of steps) await step(app);
    },
  };
}

/** Presses a quick-add chip, or the row of a reminder that has its default title. */
function pressType(type: ReminderType): Step {
  return ({ pressControl, t }) => pressControl(t(`reminders.types.${type}`));
}

function fillExpiryDate(text: string): Step {
  return ({ fillField, t }) => fillField(t('reminders.editor.expiryDate'), text);
}

function selectOption(getLabel: (app: PreviewPage) => string, index: number): Step {
  return async (app) => {
    const picker = await app.findControl(getLabel(app), 'combobox');
    await picker.selectOption({ index });
  };
}

const pressAdd: Step = ({ pressControl, t }) => pressControl(t('reminders.add'));
const pressSave: Step = ({ pressControl, t }) => pressControl(t('common.save'));
const pressDelete: Step = ({ pressControl, t }) => pressControl(t('reminders.deletion.action'));
const openOverdueExtreme: Step = ({ pressControl }) => pressControl('1,000');

const waitForPermissionNotice: Step = ({ waitForText, t }) =>
  waitForText(t('reminders.notices.notificationsOffTitle'));

const renewForTwoYears: Step = async ({ pressControl, t }) => {
  await pressControl(t('reminders.renewal.action'));
  await pressControl(t('units.yearCount', { count: 2 }), 'radio');
};

function createDeliveryState(name: string, topic: 'hibernation' | 'exactAlarms'): ScreenState {
  return {
    name: `reminder-delivery-${name}`,
    scenario: 'free',
    async navigate({ pressControl, t }) {
      await pressControl(t('tabs.Settings'), 'tab');
      await pressControl(t(`reminders.delivery.${topic}.title`));
    },
  };
}

export const REMINDER_STATES: ScreenState[] = [
  createState('reminders-empty', { scenario: 'free' }),
  createState('reminders-list', { scenario: 'premium' }),
  createState('reminders-free-count', {
    scenario: 'freeAtLimits',
    configureFakes: (fakes) => void fakes.storage.entries.delete('reminder:salary'),
  }),
  createState('reminders-lapsed', { scenario: 'lapsed' }),
  createState(
    'reminders-notifications-denied',
    { scenario: 'permissionsDenied' },
    waitForPermissionNotice,
  ),
  createState(
    'reminders-notifications-undetermined',
    {
      scenario: 'premium',
      configureFakes: (fakes) => {
        fakes.scheduler.permission.status = 'undetermined';
      },
    },
    waitForPermissionNotice,
  ),
  createState('reminders-scheduling-failed', {
    scenario: 'premium',
    configureFakes: (fakes) => {
      fakes.scheduler.shouldFail = true;
    },
  }),
  createState('reminders-unreadable', { scenario: 'unreadableRecords' }),
  createState('reminders-family', { scenario: 'family' }),
  createState('reminders-family-filtered', { scenario: 'family' }, ({ pressControl, language }) =>
    pressControl(language === 'en' ? 'Sara' : 'سارة', 'radio'),
  ),
  createState('reminders-extreme', { scenario: 'extremeValues' }),

  createState('reminder-editor-new', { scenario: 'free' }, pressAdd),
  createState(
    'reminder-editor-valid',
    { scenario: 'premium' },
    pressAdd,
    fillExpiryDate('29012027'),
  ),
  createState('reminder-editor-edit', { scenario: 'family' }, pressType('passport')),
  createState(
    'reminder-editor-salary',
    { scenario: 'free' },
    pressType('salary'),
    selectOption(({ t }) => t('reminders.editor.dayOfMonth'), 30),
  ),
  createState(
    'reminder-editor-invalid',
    { scenario: 'free' },
    pressType('salary'),
    ({ pressControl, t }) => pressControl(t('reminders.editor.onTheDay'), 'checkbox'),
    ({ fillField, t }) => fillField(t('reminders.editor.title'), t('reminders.list.emptyMessage')),
  ),
  createState(
    'reminder-editor-custom',
    { scenario: 'free' },
    pressAdd,
    selectOption(({ t }) => t('reminders.editor.type'), 4),
  ),
  createState('reminder-editor-alerts-past', { scenario: 'premium' }, pressType('residency')),
  createState(
    'reminder-editor-renewal',
    { scenario: 'premium' },
    pressType('residency'),
    renewForTwoYears,
  ),
  createState('reminder-editor-extreme', { scenario: 'extremeValues' }, openOverdueExtreme),
  createState(
    'reminder-editor-delete',
    { scenario: 'extremeValues' },
    openOverdueExtreme,
    pressDelete,
  ),
  createState(
    'reminder-editor-discard',
    { scenario: 'free' },
    pressAdd,
    fillExpiryDate('29012027'),
    ({ pressControl, t }) => pressControl(t('common.close')),
  ),
  createState(
    'reminder-editor-residency-add',
    { scenario: 'free' },
    pressAdd,
    fillExpiryDate('14032028'),
    pressSave,
  ),
  createState(
    'reminder-editor-residency-update',
    { scenario: 'premium' },
    pressType('emiratesId'),
    renewForTwoYears,
    pressSave,
  ),
  // A notification opens a second editor over the first, and that one deletes the reminder.
  createState(
    'reminder-editor-missing',
    { scenario: 'premium' },
    pressType('passport'),
    ({ changeFakes }) => changeFakes((fakes) => fakes.scheduler.tapNotification('salary')),
    ({ waitForText, t }) => waitForText(t('reminders.editor.dayOfMonth')),
    ({ changeFakes }) => changeFakes((fakes) => fakes.scheduler.tapNotification('passport')),
    ({ waitForText, t }) => waitForText(t('reminders.editor.expiryDate')),
    pressDelete,
    ({ pressControl, t }) => pressControl(t('common.delete')),
    ({ waitForText, t }) => waitForText(t('reminders.editor.dayOfMonth')),
    ({ pressControl, t }) => pressControl(t('common.close')),
  ),

  createDeliveryState('hibernation', 'hibernation'),
  createDeliveryState('exact-alarms', 'exactAlarms'),
];

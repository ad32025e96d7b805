import type { ScenarioName } from '../../../dev/scenarios';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

const SWIPE_DISTANCE = 150;

async function openSavedTab({ pressControl, t }: PreviewPage): Promise<void> {
  await pressControl(t('tabs.Saved'), 'tab');
}

async function swipeNetSalaryRow(app: PreviewPage): Promise<void> {
  await openSavedTab(app);
  const row = await app.findControl(app.t('calculationTypes.net'));
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The net salary row has no bounding box.');
  const endX = box.x + box.width / 2 + (app.language === 'ar' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
  await app.page.mouse.down();
  await app.page.mouse.move(endX, box.y + box.height / 2, { steps: 12 });
  await app.page.mouse.up();
  await app.waitForText(app.t('common.delete'));
}

function createListState(name: string, scenario: ScenarioName): ScreenState {
  return { name: `saved-${name}`, scenario, navigate: openSavedTab };
}

export const SAVED_STATES: ScreenState[] = [
  createListState('empty', 'free'),
  createListState('list', 'premium'),
  createListState('free-count', 'freeAtLimits'),
  createListState('lapsed', 'lapsed'),
  createListState('unreadable-records', 'unreadableRecords'),
  createListState('extreme-values', 'extremeValues'),
  {
    name: 'saved-swiped',
    isClippingExpected: true,
    scenario: 'premium',
    navigate: swipeNetSalaryRow,
  },
  {
    name: 'saved-delete-confirmation',
    scenario: 'premium',
    async navigate(app) {
      await swipeNetSalaryRow(app);
      await app.pressControl(app.t('common.delete'));
    },
  },
];

import { createSampleCalculations } from '../../dev/sampleCalculations';
import {
  createBulkReminders,
  createReminder,
  createSampleReminders,
} from '../../dev/sampleReminders';
import { planRestore } from './restorePlan';

const TODAY = '2027-01-10';
const NO_DATA = { calculations: [], reminders: [], rememberedInputs: {} };
const CALCULATIONS = createSampleCalculations('en');
const REMINDERS = createSampleReminders('en', TODAY);

function createPlan({ backup, current = {}, isPremium = true }) {
  return planRestore(
    { ...NO_DATA, ...backup },
    { ...NO_DATA, ...current },
    { isPremium, today: TODAY },
  );
}

function listIds({ recordsToAdd }) {
  return recordsToAdd.map(({ id }) => id);
}

test('a record whose id is on the phone is not added, even if it differs', () => {
  const plan = createPlan({
    backup: { calculations: [CALCULATIONS[0]] },
    current: { calculations: [{ ...CALCULATIONS[0], label: 'Renamed' }] },
  });

  expect(plan.calculations).toEqual({ recordsToAdd: [], existingCount: 1, excludedCount: 0 });
});

test('of two records with one id, the first in the file is added', () => {
  const plan = createPlan({
    backup: { reminders: [REMINDERS[0], { ...REMINDERS[0], dueDate: '2020-01-01' }] },
  });

  expect(plan.reminders).toEqual({
    recordsToAdd: [REMINDERS[0]],
    existingCount: 0,
    excludedCount: 0,
  });
});

test('a free user gets the newest calculation', () => {
  const plan = createPlan({
    backup: { calculations: CALCULATIONS.toReversed() },
    isPremium: false,
  });

  expect(listIds(plan.calculations)).toEqual(['calculation-0']);
});

test('a free user gets the soonest upcoming reminders, then the most recently overdue', () => {
  const reminders = ['2019-05-01', '2031-01-01', '2026-12-01', TODAY, '2022-03-01'].map((dueDate) =>
    createReminder({ id: dueDate, type: 'passport', title: 'Passport', dueDate }),
  );

  const plan = createPlan({ backup: { reminders }, isPremium: false });

  expect(listIds(plan.reminders)).toEqual([TODAY, '2031-01-01', '2026-12-01']);
});

test('a lapsed user above the free limit gets nothing more', () => {
  const plan = createPlan({
    backup: { calculations: CALCULATIONS },
    current: { calculations: CALCULATIONS.slice(0, 2) },
    isPremium: false,
  });

  expect(plan.calculations).toEqual({ recordsToAdd: [], existingCount: 2, excludedCount: 3 });
});

test('a premium user gets at most 2,000 calculations', () => {
  const plan = createPlan({ backup: { calculations: createSampleCalculations('en', 2_001) } });

  expect(plan.calculations.excludedCount).toBe(1);
});

test('the reminders on the phone count towards the maximum of 1,000', () => {
  const plan = createPlan({
    backup: { reminders: createBulkReminders('en', TODAY, 1_000) },
    current: { reminders: REMINDERS },
  });

  expect(plan.reminders.recordsToAdd).toHaveLength(996);
});

test('remembered inputs are restored on a phone that has none', () => {
  const plan = createPlan({ backup: { rememberedInputs: { basicSalary: 9_000 } } });

  expect(plan.rememberedInputs).toEqual({ basicSalary: 9_000 });
});

test('a start date from the backup is not joined to a salary on the phone', () => {
  const plan = createPlan({
    backup: { rememberedInputs: { basicSalary: 9_000, startDate: '2020-01-01' } },
    current: { rememberedInputs: { basicSalary: 15_000 } },
  });

  expect(plan.rememberedInputs).toBeNull();
});

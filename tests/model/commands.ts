import * as fc from 'fast-check';

import { createCalculation, createGratuityEstimate } from '../../dev/sampleCalculations';
import { createReminder } from '../../dev/sampleReminders';
import { parseBackup, serializeBackup } from '../../src/domain/backupFile';
import { addDays } from '../../src/domain/calendarDate';
import { createStores } from '../../src/stores/createStores';
import { deleteAllData } from '../../src/stores/deleteAllData';
import { loadStores } from '../../src/stores/lifecycle';
import { restoreBackup } from '../../src/stores/restoreBackup';
import { flushPromises, launchStores } from '../launchStores';
import { acceptAttemptedValues, expectInvariants, recordOutcome } from './recordModel';

const FREE_LIMITS = { calculation: 1, reminder: 3 };
const MILLISECONDS_PER_HOUR = 3_600_000;
const ESTIMATE = createGratuityEstimate();

// Few ids, so that sequences often edit, delete and restore the same record.
const calculationArbitrary = fc
  .tuple(fc.nat(3), fc.nat(99))
  .map(([index, revision]) => createCalculation(ESTIMATE, `Label ${revision}`, index));
const reminderArbitrary = fc.tuple(fc.nat(5), fc.nat(400)).map(([index, dayCount]) =>
  createReminder({
    id: `reminder-${index}`,
    title: `Title ${dayCount}`,
    ...(dayCount % 4 === 0
      ? { type: 'salary', dayOfMonth: (dayCount % 31) + 1 }
      : { type: 'passport', dueDate: addDays('2027-01-01', dayCount) }),
  }),
);

function defineCommand(name, argumentArbitrary, runCommand) {
  return argumentArbitrary.map((argument) => ({
    check: () => true,
    async run(model, system) {
      await runCommand(model, system, argument);
      await flushPromises();
      expectInvariants(model, system);
    },
    toString: () => `${name}(${fc.stringify(argument)})`,
  }));
}

function countRecords(model, kind) {
  return [...model.records.keys()].filter((id) => id.startsWith(kind)).length;
}

function getLimit({ stores }, kind) {
  return stores.entitlement.getState().checkPremium() ? Infinity : FREE_LIMITS[kind];
}

function getExpectedSaveOutcome(model, system, kind, id) {
  const isAtLimit = countRecords(model, kind) >= getLimit(system, kind);
  if (isAtLimit && !model.records.has(id)) return 'limitReached';
  return system.services.storage.shouldFailWrites ? 'writeFailed' : 'saved';
}

function expectReconcile(model, { services }) {
  model.isScheduleCurrent = !services.scheduler.shouldFail;
}

async function expectStoreAnswerApplied({ stores, services: { billing } }) {
  await flushPromises();
  if (billing.mode === 'unavailable') return;
  expect(stores.entitlement.getState().isPremium).toBe(billing.ownedPlanId !== null);
}

async function saveCalculation(model, system, calculation) {
  const expectedOutcome = getExpectedSaveOutcome(model, system, 'calculation', calculation.id);
  const outcome = await system.stores.calculations.getState().saveCalculation(calculation);
  expect(outcome).toBe(expectedOutcome);
  recordOutcome(model, outcome, [[calculation.id, calculation.label]]);
}

async function saveReminder(model, system, reminder) {
  const expectedOutcome = getExpectedSaveOutcome(model, system, 'reminder', reminder.id);
  const outcome = await system.stores.reminders.getState().saveReminder(reminder);
  expect(outcome).toBe(expectedOutcome);
  recordOutcome(model, outcome, [[reminder.id, reminder.title]]);
  if (outcome === 'saved') expectReconcile(model, system);
}

async function deleteRecord(model, system, index) {
  const id = [...model.records.keys()][index % model.records.size];
  if (id === undefined) return;
  const isReminder = id.startsWith('reminder');
  const outcome = isReminder
    ? await system.stores.reminders.getState().deleteReminder(id)
    : await system.stores.calculations.getState().deleteCalculation(id);
  recordOutcome(model, outcome, [[id, undefined]]);
  if (isReminder && outcome === 'deleted') expectReconcile(model, system);
}

async function deleteEverything(model, system) {
  const changes = [...model.records.keys()].map((id) => [id, undefined]);
  const outcome = await deleteAllData(system.stores);
  recordOutcome(model, outcome === 'incomplete' ? 'deleted' : outcome, changes);
  if (outcome !== 'writeFailed') expectReconcile(model, system);
}

async function restoreRecords(model, system, lists) {
  const createdAt = '2027-01-01T00:00:00.000Z';
  const backup = parseBackup(serializeBackup({ ...lists, rememberedInputs: {}, createdAt }, ''));
  const { outcome, plan } = await restoreBackup(system.stores, backup.value);

  for (const kind of ['calculation', 'reminder']) {
    const ids = lists[`${kind}s`].map(({ id }) => id);
    const newIds = new Set(ids.filter((id) => !model.records.has(id)));
    const capacity = Math.max(0, getLimit(system, kind) - countRecords(model, kind));
    const addedIds = plan[`${kind}s`].recordsToAdd.map(({ id }) => id);
    expect([...newIds]).toEqual(expect.arrayContaining(addedIds));
    expect(addedIds).toHaveLength(Math.min(newIds.size, capacity));
  }
  recordOutcome(model, outcome, [
    ...plan.calculations.recordsToAdd.map(({ id, label }) => [id, label]),
    ...plan.reminders.recordsToAdd.map(({ id, title }) => [id, title]),
  ]);
  if (outcome === 'saved') expectReconcile(model, system);
}

async function purchasePlan(_model, system) {
  await system.stores.entitlement.getState().purchasePlan('monthly');
  await expectStoreAnswerApplied(system);
}

async function expireSubscription(_model, system) {
  system.services.billing.emitOwnershipChange(null);
  await expectStoreAnswerApplied(system);
}

async function changeClock(model, system, hourCount) {
  const { clock, device } = system.services;
  clock.setTime(new Date(clock.getCurrentTime().getTime() + hourCount * MILLISECONDS_PER_HOUR));
  device.enterForeground();
  expectReconcile(model, system);
  await expectStoreAnswerApplied(system);
}

async function restartApp(model, system, shouldFirstReadFail) {
  const { services } = system;
  system.stores.stopSynchronization();
  if (shouldFirstReadFail) {
    services.storage.shouldFailReads = true;
    await loadStores(createStores(services));
    services.storage.shouldFailReads = false;
  }
  system.stores = await launchStores(services);
  acceptAttemptedValues(model, system.stores);
  expectReconcile(model, system);
  await expectStoreAnswerApplied(system);
}

function setFailures(_model, { services }, failures) {
  services.storage.shouldFailWrites = failures.storage;
  services.storage.partialWriteCount = failures.partialWriteCount;
  services.scheduler.shouldFail = failures.scheduler;
  services.billing.mode = failures.billing ? 'unavailable' : 'normal';
}

const noArgument = fc.constant(undefined);
const listsArbitrary = fc.record({
  calculations: fc.array(calculationArbitrary, { maxLength: 4 }),
  reminders: fc.array(reminderArbitrary, { maxLength: 6 }),
});
const failuresArbitrary = fc.record({
  storage: fc.boolean(),
  partialWriteCount: fc.nat(3),
  scheduler: fc.boolean(),
  billing: fc.boolean(),
});
const noFailures = fc.constant({
  storage: false,
  partialWriteCount: 0,
  scheduler: false,
  billing: false,
});

export const COMMAND_ARBITRARIES = [
  defineCommand('saveCalculation', calculationArbitrary, saveCalculation),
  defineCommand('saveReminder', reminderArbitrary, saveReminder),
  defineCommand('deleteRecord', fc.nat(9), deleteRecord),
  defineCommand('deleteEverything', noArgument, deleteEverything),
  defineCommand('restoreRecords', listsArbitrary, restoreRecords),
  defineCommand('purchasePlan', noArgument, purchasePlan),
  defineCommand('expireSubscription', noArgument, expireSubscription),
  defineCommand('changeClock', fc.integer({ min: -72, max: 720 }), changeClock),
  defineCommand('restartApp', fc.boolean(), restartApp),
  defineCommand('setFailures', failuresArbitrary, setFailures),
  defineCommand('clearFailures', noFailures, setFailures),
];

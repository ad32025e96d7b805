import { planNotifications } from '../../src/domain/notificationPlan';

/** What the user has been told. Records are keyed by id, with their label or title as value. */
export function createModel() {
  return {
    records: new Map(),
    /** The values of failed writes. A restart before their rollback can make one of them real. */
    attemptedValues: new Map(),
    isScheduleCurrent: true,
  };
}

export function readRecords(stores) {
  return new Map([
    ...stores.calculations.getState().calculations.map(({ id, label }) => [id, label]),
    ...stores.reminders.getState().reminders.map(({ id, title }) => [id, title]),
  ]);
}

/** `changes` holds [id, value] pairs, where an undefined value is a deletion. */
export function recordOutcome(model, outcome, changes) {
  if (outcome === 'writeFailed') {
    for (const [id, value] of changes) {
      model.attemptedValues.set(id, [...(model.attemptedValues.get(id) ?? []), value]);
    }
  } else if (outcome === 'saved' || outcome === 'deleted') {
    for (const [id, value] of changes) setRecord(model, id, value);
    // A successful write also completes the rollback of earlier failures.
    if (changes.length > 0) model.attemptedValues.clear();
  }
}

export function acceptAttemptedValues(model, stores) {
  const records = readRecords(stores);
  for (const [id, values] of model.attemptedValues) {
    if (values.includes(records.get(id))) setRecord(model, id, records.get(id));
  }
  model.attemptedValues.clear();
}

function setRecord(model, id, value) {
  if (value === undefined) model.records.delete(id);
  else model.records.set(id, value);
}

export function expectInvariants(model, { stores, services }) {
  expect(readRecords(stores)).toEqual(model.records);
  if (!model.isScheduleCurrent) return;
  const { scheduler, clock } = services;
  const { reminders } = stores.reminders.getState();
  const plan = planNotifications(reminders, clock.getCurrentTime(), scheduler.limits);
  expect(
    scheduler
      .listPending()
      .map(({ id, date }) => `${id} ${date.getTime()}`)
      .sort(),
  ).toEqual(plan.map(({ id, triggerDate }) => `${id} ${triggerDate.getTime()}`).sort());
}

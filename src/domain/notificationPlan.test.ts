import * as fc from 'fast-check';

import { runInTimeZone } from '../../tests/runInTimeZone';
import {
  ANDROID_NOTIFICATION_LIMITS as ANDROID,
  IOS_NOTIFICATION_LIMITS as IOS,
  OFFERED_OFFSETS,
} from '../constants/reminders';
import { addDays, toCalendarDate } from './calendarDate';
import { planNotifications } from './notificationPlan';
import { listAlertDates } from './reminderDates';

const TODAY = '2027-01-10';
const NOW = new Date(2027, 0, 10, 12);

function createDocument(id, dueDate, offsets = [0]) {
  return { id, type: 'passport', dueDate, dayOfMonth: null, offsets };
}

function createSalary(id, dayOfMonth, offsets = [0]) {
  return { id, type: 'salary', dueDate: null, dayOfMonth, offsets };
}

function createLimits(maxNotificationCount, maxInactiveDays = null) {
  return { maxNotificationCount, maxInactiveDays };
}

function summarizePlan(plan) {
  return plan.map((item) => `${toCalendarDate(item.triggerDate)} ${item.reminderId ?? item.kind}`);
}

describe('document notifications', () => {
  it('notifies at 09:00 with the due date and the days before it', () => {
    expect(planNotifications([createDocument('passport', '2027-01-18', [7])], NOW, IOS)).toEqual([
      {
        id: 'passport:2027-01-11',
        kind: 'reminder',
        reminderId: 'passport',
        triggerDate: new Date(2027, 0, 11, 9),
        dueDate: '2027-01-18',
        daysBefore: 7,
      },
    ]);
  });

  it('skips offsets in the past', () => {
    const plan = planNotifications([createDocument('visa', '2027-01-17', [30, 7, 1])], NOW, IOS);
    expect(summarizePlan(plan)).toEqual(['2027-01-16 visa']);
  });

  it("includes today's notification before 09:00", () => {
    const plan = planNotifications([createDocument('visa', TODAY)], new Date(2027, 0, 10, 8), IOS);
    expect(summarizePlan(plan)).toEqual(['2027-01-10 visa']);
  });

  it('plans nothing for an overdue document', () => {
    expect(planNotifications([createDocument('visa', '2026-12-01')], NOW, ANDROID)).toEqual([]);
  });
});

describe('salary notifications', () => {
  it('clamps day 31 to the last day of each month, including a leap February', () => {
    const plan = planNotifications([createSalary('pay', 31)], new Date(2028, 1, 1), IOS);
    expect(summarizePlan(plan).slice(0, 3)).toEqual([
      '2028-02-29 pay',
      '2028-03-31 pay',
      '2028-04-30 pay',
    ]);
  });

  it('announces 1 March on 30 January with the 30-day offset', () => {
    const [first] = planNotifications([createSalary('pay', 1, [30])], NOW, IOS);
    expect(first).toMatchObject({ id: 'pay:2027-01-30', dueDate: '2027-03-01', daysBefore: 30 });
  });

  it('keeps the nearer pay day when two offsets fall on one day', () => {
    const plan = planNotifications([createSalary('pay', 15, [30, 0])], NOW, IOS);
    expect(plan.filter(({ id }) => id === 'pay:2027-04-15')).toMatchObject([
      { dueDate: '2027-04-15', daysBefore: 0 },
    ]);
  });
});

describe('priority', () => {
  it('does not let three salary reminders displace a passport due in four years', () => {
    const reminders = [
      ...[5, 15, 25].map((day) => createSalary(`pay${day}`, day, OFFERED_OFFSETS.salary)),
      createDocument('passport', '2031-01-10', OFFERED_OFFSETS.passport),
    ];
    const passportItems = planNotifications(reminders, NOW, IOS).filter(
      ({ reminderId }) => reminderId === 'passport',
    );
    expect(passportItems.map(({ daysBefore }) => daysBefore)).toEqual([270, 210, 30, 7, 1, 0]);
  });

  it('ranks a salary on day 90 above a later document', () => {
    const reminders = [createSalary('pay', 10), createDocument('visa', '2029-01-01')];
    expect(summarizePlan(planNotifications(reminders, NOW, createLimits(4)))).toEqual([
      '2027-02-10 pay',
      '2027-03-10 pay',
      '2027-04-10 pay',
      '2027-05-10 refresh',
    ]);
  });

  it('ranks a salary on day 91 below a later document', () => {
    const reminders = [createSalary('pay', 11), createDocument('visa', '2029-01-01')];
    expect(summarizePlan(planNotifications(reminders, NOW, createLimits(5)))).toEqual([
      '2027-01-11 pay',
      '2027-02-11 pay',
      '2027-03-11 pay',
      '2027-04-11 refresh',
      '2029-01-01 visa',
    ]);
  });

  it('prefers a document to a salary on the same day', () => {
    const reminders = [createSalary('pay', 20), createDocument('visa', '2027-01-20')];
    expect(summarizePlan(planNotifications(reminders, NOW, createLimits(2)))).toEqual([
      '2027-01-20 visa',
      '2027-01-20 refresh',
    ]);
  });

  it.each([
    [60, IOS],
    [400, ANDROID],
  ])('plans %i notifications for 500 reminders', (expectedCount, limits) => {
    const reminders = Array.from({ length: 500 }, (_, index) =>
      index % 2 === 0
        ? createSalary(`pay${index}`, (index % 31) + 1, OFFERED_OFFSETS.salary)
        : createDocument(`visa${index}`, addDays(TODAY, index * 5), OFFERED_OFFSETS.passport),
    );
    expect(planNotifications(reminders, NOW, limits)).toHaveLength(expectedCount);
  });
});

describe('refresh notification', () => {
  const documents = [
    createDocument('first', '2027-02-01'),
    createDocument('second', '2027-03-01'),
    createDocument('third', '2029-01-01'),
  ];

  it('is absent when the notifications exactly fill the limit', () => {
    expect(summarizePlan(planNotifications(documents, NOW, createLimits(3)))).toEqual([
      '2027-02-01 first',
      '2027-03-01 second',
      '2029-01-01 third',
    ]);
  });

  it('counts within the limit and comes at the first notification left out', () => {
    expect(planNotifications(documents, NOW, createLimits(2))).toMatchObject([
      { reminderId: 'first' },
      { id: 'refresh', kind: 'refresh', reminderId: null, triggerDate: new Date(2027, 2, 1, 9) },
    ]);
  });

  it('follows twelve months of salary notifications', () => {
    const plan = planNotifications([createSalary('pay', 10)], NOW, IOS);
    expect(summarizePlan(plan).slice(11)).toEqual(['2028-01-10 pay', '2028-02-10 refresh']);
  });

  it('is absent on Android when the last notification is on day 80', () => {
    const plan = planNotifications([createDocument('visa', '2027-03-31')], NOW, ANDROID);
    expect(summarizePlan(plan)).toEqual(['2027-03-31 visa']);
  });

  it('comes on day 80 on Android when a notification is later', () => {
    const plan = planNotifications([createDocument('visa', '2027-04-01')], NOW, ANDROID);
    expect(summarizePlan(plan)).toEqual(['2027-03-31 refresh', '2027-04-01 visa']);
  });

  it('displaces the last notification of a full plan on Android', () => {
    expect(summarizePlan(planNotifications(documents, NOW, createLimits(3, 80)))).toEqual([
      '2027-02-01 first',
      '2027-03-01 second',
      '2027-03-31 refresh',
    ]);
  });

  it('comes before day 80 on Android when an earlier notification is left out', () => {
    expect(summarizePlan(planNotifications(documents, NOW, createLimits(2, 80)))).toEqual([
      '2027-02-01 first',
      '2027-03-01 refresh',
    ]);
  });
});

describe('time zones', () => {
  function planInTimeZone(timeZone, reminder, nowText) {
    return runInTimeZone(
      timeZone,
      `const { planNotifications } = require('./src/domain/notificationPlan');
       const now = new Date('${nowText}');
       return planNotifications([${JSON.stringify(reminder)}], now, ${JSON.stringify(IOS)});`,
    );
  }

  it('stays at 09:00 across the start of daylight saving', () => {
    const reminder = createDocument('visa', '2027-03-28', [1, 0]);
    expect(planInTimeZone('Europe/London', reminder, '2027-01-10T12:00:00Z')).toMatchObject([
      { triggerDate: '2027-03-27T09:00:00.000Z' },
      { triggerDate: '2027-03-28T08:00:00.000Z' },
    ]);
  });

  it('moves a notification to 09:00 in the new time zone under the same id', () => {
    const reminder = createDocument('visa', '2027-02-01');
    const plans = ['Asia/Dubai', 'Asia/Manila'].map((timeZone) =>
      planInTimeZone(timeZone, reminder, '2027-01-10T12:00:00Z'),
    );
    expect(plans).toMatchObject([
      [{ id: 'visa:2027-02-01', triggerDate: '2027-02-01T05:00:00.000Z' }],
      [{ id: 'visa:2027-02-01', triggerDate: '2027-02-01T01:00:00.000Z' }],
    ]);
  });
});

describe('properties', () => {
  const documentArbitrary = fc
    .tuple(
      fc.integer({ min: -30, max: 2000 }),
      fc.subarray([...OFFERED_OFFSETS.passport], { minLength: 1 }),
    )
    .map(([dayCount, offsets]) => createDocument('', addDays(TODAY, dayCount), offsets));
  const salaryArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 31 }),
      fc.subarray([...OFFERED_OFFSETS.salary], { minLength: 1 }),
    )
    .map(([dayOfMonth, offsets]) => createSalary('', dayOfMonth, offsets));
  const remindersArbitrary = fc
    .array(fc.oneof(documentArbitrary, salaryArbitrary), { minLength: 1, maxLength: 25 })
    .map((reminders) => reminders.map((reminder, index) => ({ ...reminder, id: `id${index}` })));
  const nowArbitrary = fc.nat(24 * 500).map((hour) => new Date(2027, 0, 1, hour));

  function assertProperty(predicate) {
    const limitsArbitrary = fc.constantFrom(IOS, ANDROID, createLimits(5));
    fc.assert(fc.property(remindersArbitrary, nowArbitrary, limitsArbitrary, predicate), {
      seed: 2027,
      numRuns: 100,
    });
  }

  it('never exceeds the limit', () => {
    assertProperty((reminders, now, limits) => {
      const plan = planNotifications(reminders, now, limits);
      expect(plan.length).toBeLessThanOrEqual(limits.maxNotificationCount);
    });
  });

  it('plans only future notifications', () => {
    assertProperty((reminders, now, limits) => {
      const plan = planNotifications(reminders, now, limits);
      expect(plan.filter(({ triggerDate }) => triggerDate <= now)).toEqual([]);
    });
  });

  it('plans at most one notification per reminder per day', () => {
    assertProperty((reminders, now, limits) => {
      const summary = summarizePlan(planNotifications(reminders, now, limits));
      expect(new Set(summary).size).toBe(summary.length);
    });
  });

  it('does not depend on the order of reminders', () => {
    assertProperty((reminders, now, limits) => {
      expect(planNotifications([...reminders].reverse(), now, limits)).toEqual(
        planNotifications(reminders, now, limits),
      );
    });
  });

  it('starts with the alerts that listAlertDates announces', () => {
    assertProperty(([reminder], now) => {
      const { upcomingDates } = listAlertDates(reminder, now);
      const plan = planNotifications([reminder], now, IOS).slice(0, reminder.offsets.length);
      expect(plan.map(({ triggerDate }) => toCalendarDate(triggerDate))).toEqual(upcomingDates);
    });
  });
});

import {
  getDaysLeft,
  getNextDueDate,
  getUrgency,
  listAlertDates,
  sortRemindersByDueDate,
} from './reminderDates';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

function createDocument(dueDate, fields = {}) {
  return { id: dueDate, dueDate, dayOfMonth: null, createdAt: CREATED_AT, ...fields };
}

function createSalary(dayOfMonth, fields = {}) {
  return { id: 'salary', dueDate: null, dayOfMonth, createdAt: CREATED_AT, ...fields };
}

describe('getNextDueDate', () => {
  it('keeps the past due date of a document', () => {
    expect(getNextDueDate(createDocument('2026-03-01'), '2027-01-10')).toBe('2026-03-01');
  });

  it.each([
    [25, '2027-01-10', '2027-01-25'],
    [10, '2027-01-10', '2027-01-10'],
    [9, '2027-01-10', '2027-02-09'],
    [1, '2027-12-02', '2028-01-01'],
    [31, '2027-02-28', '2027-02-28'],
    [31, '2028-02-01', '2028-02-29'],
    [30, '2027-01-31', '2027-02-28'],
  ])('gives salary day %i on %s as %s', (dayOfMonth, today, expected) => {
    expect(getNextDueDate(createSalary(dayOfMonth), today)).toBe(expected);
  });

  it('throws when neither dueDate nor dayOfMonth is set', () => {
    expect(() => getNextDueDate(createSalary(null), '2027-01-10')).toThrow('dayOfMonth');
  });
});

describe('getDaysLeft', () => {
  it('is negative for an overdue document', () => {
    expect(getDaysLeft(createDocument('2027-01-07'), '2027-01-10')).toBe(-3);
  });

  it('counts to the next salary date', () => {
    expect(getDaysLeft(createSalary(9), '2027-01-10')).toBe(30);
  });
});

describe('getUrgency', () => {
  it.each([
    [-1, 'overdue'],
    [0, 'soon'],
    [30, 'soon'],
    [31, 'normal'],
  ])('classifies %i days left as %s', (daysLeft, expected) => {
    expect(getUrgency(daysLeft)).toBe(expected);
  });
});

describe('sortRemindersByDueDate', () => {
  const listSortedIds = (reminders) =>
    sortRemindersByDueDate(Object.freeze(reminders), '2027-01-10').map(({ id }) => id);

  it('orders documents and salaries by their next due date', () => {
    const reminders = [createDocument('2027-03-01'), createSalary(5), createDocument('2026-12-01')];
    expect(listSortedIds(reminders)).toEqual(['2026-12-01', 'salary', '2027-03-01']);
  });

  it('puts the older of two reminders with the same due date first', () => {
    const reminders = [
      createDocument('2027-03-01', { id: 'newer', createdAt: '2027-01-05T00:00:00.000Z' }),
      createDocument('2027-03-01', { id: 'older' }),
    ];
    expect(listSortedIds(reminders)).toEqual(['older', 'newer']);
  });
});

describe('listAlertDates', () => {
  const now = new Date(2027, 0, 10, 12);

  it('lists the upcoming alerts and reports the passed ones', () => {
    expect(listAlertDates(createDocument('2027-01-29', { offsets: [0, 1, 7, 30] }), now)).toEqual({
      upcomingDates: ['2027-01-22', '2027-01-28', '2027-01-29'],
      hasPassedAlerts: true,
    });
  });

  it("includes today's alert before 09:00", () => {
    const reminder = createDocument('2027-01-10', { offsets: [0] });
    expect(listAlertDates(reminder, new Date(2027, 0, 10, 8, 59))).toEqual({
      upcomingDates: ['2027-01-10'],
      hasPassedAlerts: false,
    });
  });

  it("treats today's alert as passed at 09:00", () => {
    const reminder = createDocument('2027-01-10', { offsets: [0] });
    expect(listAlertDates(reminder, new Date(2027, 0, 10, 9))).toEqual({
      upcomingDates: [],
      hasPassedAlerts: true,
    });
  });

  it("lists one cycle of a salary, including the next month's 30-day alert", () => {
    expect(listAlertDates(createSalary(1, { offsets: [30, 0] }), now)).toEqual({
      upcomingDates: ['2027-01-30', '2027-02-01'],
      hasPassedAlerts: false,
    });
  });

  it('finds a salary alert whose pay day is three months later', () => {
    const alertDates = listAlertDates(createSalary(1, { offsets: [30] }), new Date(2027, 0, 31));
    expect(alertDates.upcomingDates).toEqual(['2027-03-02']);
  });
});

import { findShortValidityPassportIds, isSamePerson, listPersonNames } from './familyDocuments';

function createDocument(type, dueDate, person) {
  return { id: `${type} ${dueDate}`, type, dueDate, person };
}

describe('isSamePerson', () => {
  it.each([
    ['Mariam', ' mariam ', true],
    ['Abdul Rahman', 'abdulrahman', true],
    ['عبد الله', 'عبدالله', true],
    [undefined, undefined, true],
    [undefined, ' ', true],
    [undefined, 'Mariam', false],
    ['Mariam', 'Maryam', false],
  ])('compares %j with %j as %s', (first, second, expected) => {
    expect(isSamePerson(first, second)).toBe(expected);
  });
});

describe('listPersonNames', () => {
  it('lists each person once, as first spelled', () => {
    const reminders = [{ person: 'Omar' }, { person: 'Lina' }, { person: 'OMAR ' }];
    expect(listPersonNames(reminders)).toEqual(['Omar', 'Lina']);
  });

  it('omits the user', () => {
    expect(listPersonNames([{}, { person: '' }])).toEqual([]);
  });
});

describe('findShortValidityPassportIds', () => {
  const residency = createDocument('residency', '2028-01-01');

  it.each([
    ['expires before the residency', '2027-06-01', ['passport 2027-06-01']],
    ['has 180 days left', '2028-06-29', ['passport 2028-06-29']],
    ['has 181 days left', '2028-06-30', []],
  ])('assesses a passport that %s', (_, dueDate, expected) => {
    const passport = createDocument('passport', dueDate);
    expect(findShortValidityPassportIds([residency, passport])).toEqual(expected);
  });

  it("ignores another person's residency", () => {
    const passport = createDocument('passport', '2028-02-01', 'Lina');
    expect(findShortValidityPassportIds([residency, passport])).toEqual([]);
  });

  it('matches a person across spellings', () => {
    const reminders = [
      createDocument('residency', '2028-01-01', 'lina'),
      createDocument('passport', '2028-02-01', 'Lina'),
    ];
    expect(findShortValidityPassportIds(reminders)).toEqual(['passport 2028-02-01']);
  });

  it('uses the latest of several residencies', () => {
    const reminders = [
      residency,
      createDocument('residency', '2026-01-01'),
      createDocument('passport', '2028-02-01'),
    ];
    expect(findShortValidityPassportIds(reminders)).toEqual(['passport 2028-02-01']);
  });

  it('ignores other document types', () => {
    const emiratesId = createDocument('emiratesId', '2028-01-01');
    expect(findShortValidityPassportIds([residency, emiratesId])).toEqual([]);
  });
});

import * as fc from 'fast-check';

import cases from '../../tests/cases/expiry-dates.json';
import { isCalendarDate } from './calendarDate';
import { findExpiryDates } from './expiryDates';

const TODAY = '2027-01-10';

function findExpiryDate(text) {
  return findExpiryDates(text, TODAY).expiryDate;
}

describe('recognised documents', () => {
  it.each(cases)('reads $id', ({ text, today, expectedExpiryDate }) => {
    expect(findExpiryDates(text, today).expiryDate).toBe(expectedExpiryDate);
  });
});

describe('printed date formats', () => {
  it.each([
    '15.10.2030',
    '2030-10-15',
    '15 October 2030',
    'October 15, 2030',
    '15OCT2030',
    '15 OCT /OCT 30',
    '15 DFÓ/OCT 2030',
    '15 ЖОВ/OCT 30',
    '15 10月/OCT 2030',
    '١٥ أكتوبر ٢٠٣٠',
    '15 تشرين الأول 2030',
    'lS/1O/Z030',
    '15 0CT 2O3O',
    '15|10,2030',
    '15/102030',
    '1571072030',
    '20301015',
    '15/10/\n2030',
  ])('reads %j', (printedDate) => {
    expect(findExpiryDate(`Expiry Date\n${printedDate}`)).toBe('2030-10-15');
  });

  it.each([
    ['an impossible day', '31/04/2030'],
    ['a month-first date', '10/15/2030'],
    ['a year clipped to three digits', '15/10/203'],
    ['a year clipped to its century', '15 OCT 20'],
    ['a day that may be clipped', '5/10/2030'],
    ['a month number in place of the day', '10月/OCT 2030'],
    ['a local month name in place of the day', 'OTT/OCT 2030'],
    ['digits that split in two ways', '151012030'],
    ['a date beyond any validity period', '15/10/2080'],
    ['a file number', '201/2029/2/11208'],
  ])('preselects nothing for %s', (_, printedDate) => {
    expect(findExpiryDate(`Expiry Date\n${printedDate}`)).toBeNull();
  });
});

describe('labels and layout', () => {
  it.each([
    ['a damaged label', 'Explry Dale 15/10/2030', '2030-10-15'],
    [
      'a label in each language around the date',
      'Expiry Date\n15/10/2030\nتاريخ الانتهاء',
      '2030-10-15',
    ],
    [
      'one date under two expiry labels',
      'Expiry Date 15/10/2030\nValid Until 15/10/2030',
      '2030-10-15',
    ],
    [
      'an empty second expiry label and a term',
      'Passport\nExpiry Date\nIssue Date 16/09/2025\nExpiry Date 15/09/2027',
      '2027-09-15',
    ],
    ['a value above its label', '15/10/2030\nExpiry Date', '2030-10-15'],
    [
      'a row of two-digit years',
      'Issue Date Expiry Date\n24 AUG /AOÛT 20 24 AUG /AOÛT 30',
      '2030-08-24',
    ],
    [
      'detached labels and an extended term',
      'Date of Issue\nDate of Expiry\n02 MAR 2018\n02 SEP 2028',
      '2028-09-02',
    ],
    [
      'an expired card with detached labels',
      '09/06/1981\n04/05/2024\nDate of Birth\nExpiry Date\nCard Number',
      '2024-05-04',
    ],
    ['an expired entry permit', 'Issue Date: 01-03-2026\nValid Until: 29-04-2026', '2026-04-29'],
    [
      'a later insurance date',
      'Expiry Date 04/05/2028\nInsurance valid until 31/12/2029',
      '2028-05-04',
    ],
    ['a later timestamp', 'Expiry Date\n04/05/2026\n2027/01/09 14:22', '2026-05-04'],
    [
      'a clipped day that the issue date confirms',
      'Issue Date 06/10/2025\nExpiry Date 5/10/2030',
      '2030-10-05',
    ],
  ])('finds the expiry with %s', (_, text, expected) => {
    expect(findExpiryDate(text)).toBe(expected);
  });

  it.each([
    [
      'an issue date after a column of labels',
      'Date of Birth\nIssuing Date\nExpiry Date\n09/06/1981\n04/05/2026',
    ],
    ['an issue date above a cropped expiry label', '04/05/2026\nExpiry Date'],
    ["a child's card issued on a birthday", 'Date of Birth 04/05/2021\nIssuing Date 04/05/2026'],
    [
      "only the passport's expiry on a visa",
      'RESIDENCE\nPassport Expiry Date 04/05/2031\nExpiry Date',
    ],
    ["only the passport's expiry, in Arabic", 'تاريخ انتهاء الجواز 04/05/2031'],
    ['a stamp in place of the expiry', 'Expiry Date\nORIGINAL SEEN\n05 JAN 2027'],
    [
      'an unrelated anniversary of the issue date',
      'Issue Date 04/05/2026\nExpiry Date\nContract ends 04/05/2029',
    ],
    [
      "a passport's expiry far below an empty expiry label",
      'Issue Date 04/05/2026\nExpiry Date\nSex: F\nProfession\nNURSE\nPassport Expiry\n04/05/2031',
    ],
    ['two different expiry dates', 'Expiry Date 04/05/2028\nValid Until 09/11/2029'],
    ['a future date without a label', 'Name: Ilsabet Norrowin\n04/05/2028'],
    ['a receipt', 'TAX INVOICE\n08/01/2027 12:40\nOffer valid until 31/01/2027'],
  ])('preselects nothing for %s', (_, text) => {
    expect(findExpiryDate(text)).toBeNull();
  });
});

describe('a card whose expiry date is unreadable', () => {
  const { text } = cases.find(({ id }) => id === 'no_expiry_other_dates_03');
  const DAMAGED_LABELS = [
    'Isuing Date',
    'ssuing Date',
    'Issing Date',
    'Issuing Dte',
    'Issuing',
    'lssuing Dote',
  ];

  it.each([...DAMAGED_LABELS, 'Xq7 vvn', ''])(
    'preselects nothing with the issue label %j',
    (label) => {
      expect(findExpiryDate(text.replace('Issuing Date', label))).toBeNull();
    },
  );

  it('preselects nothing without the line of the issue label', () => {
    expect(findExpiryDate(text.replace('Issuing Date /\n', ''))).toBeNull();
  });

  it.each(DAMAGED_LABELS)('reads %j as the issue label beside a card number', (label) => {
    expect(findExpiryDate(`${text.replace('Issuing Date', label)}\nCard Number`)).toBeNull();
  });
});

describe("a visa that also shows the passport's expiry", () => {
  it.each([
    [
      'impossible',
      'Passport No Z1 Expiry Date 04/12/2032\nIssue Date\n16/09/2025\nExpiry Date\n31/09/2027',
    ],
    ['missing', 'RESIDENCE\nPassport\nExpiry Date 04/12/2032\nIssue Date 16/09/2025\nExpiry Date'],
    [
      'missing under an Arabic label',
      'Passport\nExpiry Date 04/12/2032\nIssue Date 16/09/2025\nتاريخ الانتهاء',
    ],
    ['clipped', 'Passport\nExpiry Date 04/12/2032\nExpiry Date 5/09/2027'],
    ['past', 'Passport\nExpiry Date 04/12/2032\nExpiry Date 15/09/2026'],
  ])('preselects nothing when its own expiry is %s', (_, text) => {
    expect(findExpiryDate(text)).toBeNull();
  });
});

describe('machine-readable zones', () => {
  it.each([
    ['a clipped birth date', '212F2808185NPL<<<<<<<<<<<3'],
    ['nothing after the check digit', '9602212F2808185'],
    ['a dropped sex', '96022122808185NPL<<<'],
    ['a line break inside the expiry', '9602212F280\n8185NPL<<<'],
    ['a different printed expiry', 'Expiry Date 18/08/2029\n9602212F2808185NPL<<<'],
  ])('reads a zone with %s', (_, text) => {
    expect(findExpiryDate(text)).toBe('2028-08-18');
  });

  it.each([
    ['a wrong check digit', '9602212F2808186NPL<<<'],
    ['an impossible date with a valid check digit', '9602212F2802316NPL<<<'],
    ['a dropped digit that the nationality replaces', '9602212F280117IND<<<'],
    ['a passport number that resembles an expiry field', 'Passport No\nM2808185\nM2808185<0IND'],
    ['a birth field after a nationality of lookalikes', 'F071194113DZA1804227F2704517<<<'],
    ['the zones of two documents', '9602212F2808185NPL<<<\n8203140M2906081ARE<<<'],
  ])('preselects nothing for %s', (_, text) => {
    expect(findExpiryDate(text)).toBeNull();
  });
});

describe('candidateDates', () => {
  it('lists the expiry first and the other dates from latest to earliest', () => {
    const text = 'Birth 09/06/1981\nPassport Expiry 01/02/2033\nExpiry 04/05/2028';
    expect(findExpiryDates(text, TODAY).candidateDates).toEqual([
      '2028-05-04',
      '2033-02-01',
      '1981-06-09',
    ]);
  });

  it('lists a date that is both printed and in the zone once', () => {
    const text = 'Expiry Date 18/08/2028\n9602212F2808185NPL<<<';
    expect(findExpiryDates(text, TODAY).candidateDates).toEqual(['2028-08-18']);
  });

  it('offers a date that is not preselected', () => {
    expect(findExpiryDates('04/05/2028', TODAY)).toEqual({
      expiryDate: null,
      candidateDates: ['2028-05-04'],
    });
  });

  it('omits a date that the editor would refuse', () => {
    expect(findExpiryDates('Date of Birth 09/06/1961', TODAY).candidateDates).toEqual([]);
  });
});

describe('arbitrary text', () => {
  const lineArbitrary = fc.constantFrom(...cases.flatMap(({ text }) => text.split('\n')));
  const textArbitrary = fc
    .array(
      fc.oneof(lineArbitrary, fc.constantFrom('\n', ' ', '/'), fc.string({ unit: 'binary' })),
      {
        maxLength: 60,
        size: 'max',
      },
    )
    .map((fragments) => fragments.join(''));

  function assertProperty(predicate) {
    fc.assert(fc.property(textArbitrary, predicate), { seed: 2027, numRuns: 200 });
  }

  it('returns distinct calendar dates', () => {
    assertProperty((text) => {
      const { candidateDates } = findExpiryDates(text, TODAY);
      expect(candidateDates).toEqual([...new Set(candidateDates)].filter(isCalendarDate));
    });
  });

  it('preselects the first candidate or nothing', () => {
    assertProperty((text) => {
      const { expiryDate, candidateDates } = findExpiryDates(text, TODAY);
      expect([null, candidateDates[0]]).toContain(expiryDate);
    });
  });

  it('ignores text beyond the length limit', () => {
    expect(findExpiryDate(`${'1 '.repeat(500_000)}\nExpiry Date 04/05/2028`)).toBeNull();
  });
});

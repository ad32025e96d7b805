import * as fc from 'fast-check';

import { assertProperty } from '../../tests/assertProperty';
import { gratuityInputsArbitrary } from '../../tests/arbitraries';
import { readFixture } from '../../tests/readFixture';
import { MAX_DATE } from '../constants/limits';
import { parseBackup, serializeBackup } from './backupFile';
import { calculateGratuity } from './gratuity';

const BACKUP_TEXT = readFixture('version1/backup.json');
const BACKUP = parseBackup(BACKUP_TEXT).value;
const ERROR_CODES = ['notJson', 'notBackup', 'damaged', 'newerVersion'];

function parseEditedBackup(editFile) {
  const file = JSON.parse(BACKUP_TEXT);
  editFile(file);
  return parseBackup(JSON.stringify(file));
}

function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

test('a backup omits notification ids', () => {
  const reminders = [{ ...BACKUP.reminders[0], notificationIds: ['emirates-id:2027-01-22'] }];

  expect(serializeBackup({ ...BACKUP, reminders }, '')).not.toContain('notificationIds');
});

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n')],
  ['times in another zone', BACKUP_TEXT.replaceAll('T12:00:00.000Z', 'T16:00:00+04:00')],
])('a backup re-saved with %s has the same content', (_description, text) => {
  expect(parseBackup(text)).toEqual({ ok: true, value: BACKUP });
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a PDF', '%PDF-1.7', 'notJson'],
  ['UTF-16 text', Buffer.from(BACKUP_TEXT, 'utf16le').toString('utf8'), 'notJson'],
  ['JSON null', 'null', 'notBackup'],
  ['another app’s JSON', '{"format":"other","version":2}', 'notBackup'],
  ['a truncated backup', BACKUP_TEXT.slice(0, -1), 'damaged'],
  ['a later version', '{"format":"mustahaq-backup","version":2}', 'newerVersion'],
])('%s is refused', (_description, text, errorCode) => {
  expect(parseBackup(text)).toEqual({ ok: false, errorCode });
});

test.each([
  ['no version', (file) => delete file.version],
  ['no reminders list', (file) => delete file.reminders],
  ['an amount as text', (file) => (file.calculations[0].result.total = '49549.32')],
  ['an impossible date', (file) => (file.reminders[0].dueDate = '2027-02-30')],
  ['a time that Date cannot parse', (file) => (file.createdAt = '2027-01-09T12:00:00 +04')],
  ['a salary reminder without a day', (file) => (file.reminders[1].dayOfMonth = null)],
  ['a 41-character label', (file) => (file.calculations[0].label = 'a'.repeat(41))],
  [
    '51 deductions',
    (file) => (file.calculations[2].inputs.deductions = Array(51).fill({ name: '', amount: 1 })),
  ],
])('a backup with %s is damaged', (_description, editFile) => {
  expect(parseEditedBackup(editFile)).toEqual({ ok: false, errorCode: 'damaged' });
});

test('an entitlement added to the file is ignored', () => {
  const result = parseEditedBackup((file) => (file.entitlement = { isPremium: true }));

  expect(result.value).toEqual(BACKUP);
});

test('any text that is not a backup is refused with a cause', () => {
  assertProperty(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(ERROR_CODES).toContain(parseBackup(text).errorCode);
    }),
  );
});

test('deeply nested JSON is refused', () => {
  expect(parseBackup('['.repeat(1_000_000)).ok).toBe(false);
});

test('a backup cut at any length is refused', () => {
  assertProperty(
    fc.property(fc.nat(BACKUP_TEXT.length - 1), (length) => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length)).ok).toBe(false);
    }),
  );
});

test('a backup with any value replaced is refused or can be backed up again', () => {
  const pathArbitrary = fc.constantFrom(...listPaths(JSON.parse(BACKUP_TEXT)));
  assertProperty(
    fc.property(pathArbitrary, fc.jsonValue(), (path, value) => {
      const result = parseEditedBackup((file) => {
        path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
      });
      if (result.ok) expect(parseBackup(serializeBackup(result.value, ''))).toEqual(result);
      else expect(ERROR_CODES).toContain(result.errorCode);
    }),
  );
});

test('parsing a written backup returns its records, whatever their labels and figures', () => {
  const labelArbitrary = fc.string({ unit: 'binary', maxLength: 20 });
  const inputsArbitrary = gratuityInputsArbitrary.filter(({ endDate }) => endDate <= MAX_DATE);
  assertProperty(
    fc.property(inputsArbitrary, labelArbitrary, (inputs, label) => {
      const result = calculateGratuity(inputs);
      const calculations = [{ ...BACKUP.calculations[0], label, inputs, result }];
      const backup = { ...BACKUP, calculations };
      expect(parseBackup(serializeBackup(backup, ''))).toEqual({ ok: true, value: backup });
    }),
  );
});

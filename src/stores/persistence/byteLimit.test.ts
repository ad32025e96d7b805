import { exceedsByteLimit } from './byteLimit';

/** Two bytes below the limit. */
const STORED_TEXTS = new Map([['calculation:a', 'a'.repeat(2_999_998)]]);

test('a write up to the limit is allowed', () => {
  expect(exceedsByteLimit(STORED_TEXTS, [['reminder:b', 'bb']])).toBe(false);
});

test('an Arabic letter counts as two bytes', () => {
  expect(exceedsByteLimit(STORED_TEXTS, [['reminder:b', 'bب']])).toBe(true);
});

test('a record can shrink in a store that is above the limit', () => {
  const storedTexts = new Map([...STORED_TEXTS, ['reminder:b', 'bbbbbb']]);

  expect(exceedsByteLimit(storedTexts, [['reminder:b', 'bbbbb']])).toBe(false);
});

test.each(['settings', 'entitlement', 'rememberedInputs'])('%s fits in a full store', (key) => {
  expect(exceedsByteLimit(STORED_TEXTS, [[key, 'a'.repeat(300)]])).toBe(false);
});

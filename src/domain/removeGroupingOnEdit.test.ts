import { removeGroupingOnEdit } from './removeGroupingOnEdit';

test.each([
  ['deleting the last digit', '9,000', '9,00', '900'],
  ['appending a digit', '9,000', '9,0000', '90000'],
  ['deleting the first digit', '12,500', '2,500', '2500'],
  ['inserting a digit in the middle', '12,500', '12,7500', '127500'],
  ['typing a decimal comma', '9,000', '9,000,', '9000,'],
  ['pasting another number over it', '9,000', '750,50', '750,50'],
  ['pasting a number with the same prefix', '9,000', '9,50', '9,50'],
  ['editing text that is not grouped', '750,5', '750,50', '750,50'],
])('%s turns %s, edited to %s, into %s', (_, previousText, text, expected) => {
  expect(removeGroupingOnEdit(previousText, text)).toBe(expected);
});

import { createCalculation, createGratuityEstimate } from '../../../dev/sampleCalculations';
import { createTranslator } from '../../stores/createTranslator';
import { getPdfFileName } from './pdfFileName';

const { t } = createTranslator('en');

test.each([
  ['Current job', 'Mustahaq - Gratuity - Current job - 2027-01-09.pdf'],
  ['', 'Mustahaq - Gratuity - 2027-01-09.pdf'],
  ['../a/b:c?.exe', 'Mustahaq - Gratuity - a b c exe - 2027-01-09.pdf'],
  ['<&">\u202E\n', 'Mustahaq - Gratuity - 2027-01-09.pdf'],
  ['وظيفة-2', 'Mustahaq - Gratuity - وظيفة-2 - 2027-01-09.pdf'],
  ['नौकरी', 'Mustahaq - Gratuity - नौकरी - 2027-01-09.pdf'],
])('the label %j gives the file name %j', (label, expectedFileName) => {
  expect(getPdfFileName(createCalculation(createGratuityEstimate(), label), t)).toBe(
    expectedFileName,
  );
});

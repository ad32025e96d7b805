import { screen } from '@testing-library/react-native';

import { createGratuityEstimate } from '../../dev/sampleCalculations';
import { buyLifetimePlan } from '../reminderActions';
import { advanceTime, openTab, pressControl, renderApp } from '../renderApp';
import { calculateGratuity, pressTwice, renderSavedResult } from '../resultActions';

test('a saved result is shared as a named PDF', async () => {
  const { files } = await renderSavedResult(createGratuityEstimate());

  await pressControl('Export PDF');

  expect(files.sharedFiles).toEqual([
    {
      fileName: 'Mustahaq - Gratuity - My estimate - 2027-01-09.pdf',
      content: expect.stringContaining('AED 49,549.32'),
    },
  ]);
});

test('the PDF is in the current language', async () => {
  const { files } = await renderApp({ scenario: 'premium', language: 'ar' });
  await openTab('المحفوظات');
  await pressControl(/الوظيفة الحالية/);

  await pressControl('تصدير PDF');

  expect(files.sharedFiles[0].content).toContain('<html lang="ar" dir="rtl">');
});

test('a free user gets the Paywall and no file', async () => {
  const { files } = await renderApp();
  await calculateGratuity();

  await pressControl('Export PDF');

  expect(screen.getByText('Take a clear PDF of your figures to HR')).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

test('the export continues after a purchase, with the disclaimer in the file', async () => {
  const { files } = await renderApp();
  await calculateGratuity();
  await pressControl('Export PDF');

  await buyLifetimePlan();

  expect(files.sharedFiles).toMatchObject([
    { content: expect.stringContaining('An unofficial estimate') },
  ]);
});

test('the button is busy until the export finishes', async () => {
  const { files } = await renderSavedResult(createGratuityEstimate());
  files.delayInMilliseconds = 1_000;

  await pressControl('Export PDF');
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeBusy();

  await advanceTime(1_000);
  expect(screen.getByRole('button', { name: 'Export PDF' })).not.toBeBusy();
});

test('a double tap exports once', async () => {
  const { files } = await renderSavedResult(createGratuityEstimate());

  await pressTwice('Export PDF');

  expect(files.sharedFiles).toHaveLength(1);
});

test('a failed export is shown, and can be tried again', async () => {
  const { files } = await renderSavedResult(createGratuityEstimate());
  files.shouldFail = true;

  await pressControl('Export PDF');

  expect(screen.getByText('The PDF could not be created. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
});

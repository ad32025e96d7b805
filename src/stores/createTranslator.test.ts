test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [4, '4 أيام'],
  [19, '19 يوماً'],
  [100, '100 يوم'],
])('without Intl.PluralRules, as on Hermes, %i days reads %s', (count, expected) => {
  delete Intl.PluralRules;
  jest.resetModules();
  const { createTranslator } = jest.requireActual('./createTranslator');

  expect(createTranslator('ar').t('units.dayCount', { count })).toBe(expected);
});

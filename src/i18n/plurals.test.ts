// Hermes lacks both.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Locale');

it.each([
  [0, 'لا زيارات بعد'],
  [1, 'زيارة واحدة'],
  [2, 'زيارتان'],
  [3, '3 زيارات'],
  [11, '11 زيارة'],
  [100, '100 زيارة'],
])('selects the plural form for %d without the native Intl.PluralRules', async (count, expected) => {
  const { t } = await import('.');
  expect(t('smartAlerts.visits', { count })).toBe(expected);
});

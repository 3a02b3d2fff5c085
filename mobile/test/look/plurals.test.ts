import { expect, test } from 'vitest'

test('on an engine with no plural rules, French 0 takes the singular', async () => {
  delete Intl.PluralRules
  const i18n = (await import('@/lib/i18n')).createI18n()
  i18n.addResources('fr', 'common', { days_one: '{{count}} jour', days_other: '{{count}} jours' })
  const days = [0, 1, 2].map((count) => i18n.t('days', { count, lng: 'fr' }))
  expect(days).toEqual(['0 jour', '1 jour', '2 jours'])
})

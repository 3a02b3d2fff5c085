import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { phraseOf } from '@/lib/prediction/text'
import { LANGUAGES } from '@/lib/profile'
import { readCare } from '@/scripts/build-models/corpus'

const fold = (line: string) => phraseOf(line).key.replaceAll(' ', '')

describe.each(LANGUAGES)('the care messages in %s', (language) => {
  const trained = new Set(readCare(language).map(fold))

  test('are thousands of different ones', () => {
    expect(trained.size).toBeGreaterThan(3000)
  })

  test('hold none of those that are kept out to measure with', () => {
    const path = join(__dirname, `../bench/sentences/care/${language}.txt`)
    const keptOut = readFileSync(path, 'utf8').trim().split('\n')
    expect(keptOut.length).toBeGreaterThan(250)
    expect(keptOut.filter((line) => trained.has(fold(line)))).toEqual([])
  })
})

import { describe, expect, test } from 'vitest'
import { COLLECTION, recite } from '../src/collection'
import { languageSchema } from '../src/contract/assistant'

describe.each(languageSchema.options)('in %s', (language) => {
  const told = (topic, turns, options?) =>
    new Set(Array.from({ length: turns }, (_, turn) => recite(topic, language, turn + 7, options)))

  test.each(Object.entries({ story: 42, fact: 120, joke: 90 }))(
    'an adult hears no %s twice in %i turns',
    (topic, turns) => expect(told(topic, turns, { forAdult: true }).size).toBe(turns)
  )

  test.each(['story', 'fact', 'joke'])('a child hears each %s but those for adults', (topic) => {
    expect(told(topic, 500)).toEqual(new Set(COLLECTION[language][topic].everyone))
  })
})

import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildScene, SCAN_ORDER } from '@/lib/access/scene'
import { createNavigator } from '@/lib/eyes/navigator'
import { AT_THE_TOP, namedIn, START } from '@/lib/eyes/pages/choice'
import { roomIn, viewOf } from '@/lib/eyes/pages/view'
import { letterGroupsFor } from '@/lib/eyes/pages/writing'
import { createI18n } from '@/lib/i18n'
import { ACCENTED_LETTERS } from '@/lib/keyboard/layouts'
import { goTo, RETYPE } from '@/lib/message/correcting'
import { editMessage, messageOf } from '@/lib/message/message'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { searchKey } from '@/lib/prediction/text'
import { countUsage } from '@/lib/prediction/usage-counts'
import { DEFAULT_PROFILE, ZONE_COUNTS } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

const { t } = createI18n()
const WORDS = [...'abcdefghijkl'].map((letter) => ({
  label: `word${letter}`,
  before: `word${letter} `,
  probability: 0.1,
  whole: true,
}))
const REPLIES = ['Yes', 'No', 'Wait', 'Thanks', 'Sorry'].map((text) => ({ id: text, text }))
const HEADER = [
  { id: 'Rest', shortcut: 'rest' },
  { id: 'Call', shortcut: 'call' },
]

const numbered = (name: string, count: number) =>
  Array.from({ length: count }, (_, at) => ({ id: `${name}${at}` }))

function sceneOf(groups, text?: string) {
  const all = { actions: [{ id: 'Undo', shortcut: 'undo' }], header: HEADER, ...groups }
  const targets = Object.entries<any[]>(all).flatMap(([id, members]) =>
    members.map((target, at) => ({
      label: target.id,
      ...target,
      group: { id, order: SCAN_ORDER[id] },
      rect: { x: at % 5, y: Math.floor(at / 5), width: 1, height: 1 },
    }))
  )
  const pad = text === undefined ? undefined : { message: messageOf(text), edit() {} }
  return { ...buildScene({ width: 390, height: 844 }, targets), pad }
}

function pagesOf(scene, eyeZones, { language = 'en', replies = REPLIES, ...world }: any = {}) {
  const profile = { ...DEFAULT_PROFILE, eyeZones, language }
  const context = { t, suggest: () => WORDS, decode: () => WORDS, resting: false, settled: true }
  const views = {}
  const view = (position) =>
    (views[JSON.stringify(position)] ??= viewOf(
      { ...context, ...world, replies, scene, profile, position, room: roomIn(eyeZones) },
      false
    ))

  /** Every page that opens from a position, with the selections that it takes to see it. */
  function explore(from = START, limit = Infinity) {
    const found = new Map([[JSON.stringify(from), { position: from, steps: 0, ...view(from) }]])
    for (const { position, page, steps } of found.values()) {
      for (const choice of steps < limit ? page : []) {
        if (!choice || choice.effect || choice.sets?.draft) continue
        const next = choice.opens
          ? { ...position, path: [...position.path, choice.key] }
          : { ...position, ...AT_THE_TOP, ...choice.sets }
        const name = JSON.stringify(next)
        if (!found.has(name)) found.set(name, { position: next, steps: steps + 1, ...view(next) })
      }
    }
    return [...found.values()]
  }
  return { view, explore }
}

const stepsTo = (pages, label) =>
  1 + (pages.find(({ page }) => page.some((choice) => choice?.label === label))?.steps ?? Infinity)

const effectsIn = (pages) =>
  pages.flatMap(({ page }) => page.flatMap((choice) => choice?.effect ?? []))

const draftOf = (before: string, groups: string[]) => ({
  ...START,
  draft: { before, steps: groups.map((group) => ({ group, passed: [] })) },
})

test.each([
  [4, 3],
  [6, 2],
  [8, 2],
])(
  'with %i zones Call and Undo take %i selections from anywhere, and Yes, No and Rest one more',
  (zones, most) => {
    const groups = { content: numbered('key', 30), tabs: numbered('tab', 5) }
    for (const [text, from] of [
      [undefined, START],
      ['', START],
      ['I ', draftOf('I ', [letterGroupsFor(roomIn(zones))[0]])],
    ] as const) {
      const { explore } = pagesOf(sceneOf(groups, text), zones)
      for (const { position, page } of explore(from)) {
        const near = explore(position, most)
        const steps = (...labels) => Math.max(...labels.map((label) => stepsTo(near, label)))
        expect(steps('Call', 'Undo'), JSON.stringify(position)).toBeLessThanOrEqual(most)
        expect(steps('Yes', 'No', 'Rest'), JSON.stringify(position)).toBeLessThanOrEqual(most + 1)
        expect(page.filter((choice) => ['Call', 'Rest'].includes(choice?.label))).not.toHaveLength(
          2
        )
      }
    }
  }
)

test.each([
  [4, [4, 4, 5, 5, 5]],
  [6, [3, 3, 4, 4, 4]],
  [8, [2, 2, 3, 4, 4]],
])(
  'with %i zones the quick replies take %j selections, and leave the word in hand',
  (zones, steps) => {
    const pages = pagesOf(sceneOf({}, 'I '), zones).explore()
    expect(REPLIES.map(({ text }) => stepsTo(pages, text))).toEqual(steps)
    const said = pages.flatMap(({ page }) =>
      page.filter((choice) => choice?.effect?.type === 'say')
    )
    expect(said.filter(({ sets }) => sets && 'draft' in sets)).toEqual([])
  }
)

test.each(ZONE_COUNTS)('with %i zones six replies of the user’s own can each be said', (zones) => {
  const replies = numbered('reply', 6).map(({ id }) => ({ id, text: id }))
  const said = effectsIn(pagesOf(sceneOf({}), zones, { replies }).explore()).map(({ text }) => text)
  expect(said).toEqual(expect.arrayContaining(['Yes', 'No', ...replies.map(({ text }) => text)]))
})

test.each([
  [4, 6, 9],
  [6, 5, 8],
  [8, 4, 6],
])(
  'with %i zones a typo amid 28 words takes %i selections, and any other word %i',
  (zones, typo, other) => {
    const message = messageOf(`${'one '.repeat(14)}tpyo${' two'.repeat(13)}`)
    const corrections = ['typo', 'type', 'two', 'too', 'top', 'tap']
    const pagesWith = (message, doubts) =>
      pagesOf(
        { ...sceneOf({}), pad: { message, spelling: { doubts, corrections } } },
        zones
      ).explore()
    const [clean, doubting] = [[], [{ text: 'tpyo', start: 56, end: 60 }]].map((doubts) =>
      pagesWith(message, doubts)
    )
    const { edit } = effectsIn(doubting).find(({ edit }) => edit?.type === 'correct')
    const inHand = pagesWith(editMessage(message, edit), [])

    expect(stepsTo(doubting, 'Fix') + stepsTo(inHand, 'typo')).toBe(typo)
    expect(stepsTo(clean, 'tpyo') + stepsTo(inHand, 'typo')).toBe(other)
    expect(stepsTo(inHand, 'Keep')).toBe(1)
    for (const label of [...corrections, 'Retype', 'Resume']) {
      expect(stepsTo(inHand, label), label).toBeLessThanOrEqual(4)
    }
    const usual = pagesOf(sceneOf({}, message.text), zones).explore()
    for (const label of ['Call', 'Undo', 'Spell', 'All keys', 'wordb', 'Wait']) {
      expect(stepsTo(doubting, label), label).toBe(stepsTo(usual, label))
    }
  }
)

test.each([
  [1, 'Aa'],
  [2, 'AA'],
  [3, 'aa'],
])('Capital, chosen %i times, spells "%s"', (times, spelled) => {
  const { explore } = pagesOf(sceneOf({}, ''), 8)
  let position = { ...START, surface: 'spelling' }
  const edits = [...Array(times).fill(/^capital/), /^letter a/i, /^letter a/i].map((wanted) => {
    const choices = explore(position, 1).flatMap(({ page }) => page)
    const { sets, effect } = choices.find((choice) => !choice?.opens && wanted.test(choice?.key))
    position = { ...position, ...sets }
    return effect?.edit.text
  })
  expect(edits.join('')).toBe(spelled)
})

test('every target of any scene is dealt somewhere, at each number of zones', () => {
  const sizes = fc.record({
    notice: fc.nat(2),
    suggestions: fc.nat(6),
    content: fc.nat(45),
    actions: fc.nat(6),
    switcher: fc.nat(4),
    tabs: fc.nat(7),
  })
  const dealsAll = fc.property(
    sizes,
    fc.constantFrom(...ZONE_COUNTS),
    fc.boolean(),
    fc.boolean(),
    (counts, zones, writes, resting) => {
      const groups = Object.entries(counts).map(([name, count]) => [name, numbered(name, count)])
      const scene = sceneOf(Object.fromEntries(groups), writes ? '' : undefined)
      const pages = pagesOf(scene, zones, { resting }).explore()
      const reached = effectsIn(pages).flatMap(({ target }) => target?.id ?? [])
      expect(new Set(reached)).toEqual(new Set(scene.byId.keys()))
    }
  )
  fc.assert(dealsAll, { seed: 1, numRuns: 20 })
})

test('a notice, a Stop key or other suggestions move nothing of the content', () => {
  const routes = (groups) =>
    pagesOf(sceneOf({ content: numbered('tile', 20), ...groups }), 4)
      .explore()
      .flatMap(({ page, steps }) =>
        page.flatMap((choice, zone) =>
          choice?.label.startsWith('tile') ? `${choice.label} ${steps} ${zone}` : []
        )
      )
  const usual = routes({ suggestions: numbered('word', 6) })
  const busy = {
    suggestions: numbered('word', 1),
    notice: [{ id: 'Retry' }],
    header: [{ id: 'Stop' }, ...HEADER],
  }
  expect(new Set(usual).size).toBe(20)
  expect(routes(busy)).toEqual(usual)
})

test.each(ZONE_COUNTS)('with %i zones Stop takes one selection while a bed moves', (zones) => {
  const header = [{ id: 'Stop', emergency: true }, ...HEADER]
  const pages = pagesOf(sceneOf({ content: numbered('key', 9), header }, ''), zones).explore()
  const moving = pages.filter(
    ({ position, steps }) => !position.pastEmergency && (zones > 2 || !steps)
  )
  for (const { page } of moving) expect(page[0].label).toBe('Stop')
  expect(stepsTo(pages, 'Call')).toBeLessThanOrEqual(zones > 2 ? 2 : 4)
})

test.each([
  [4, 4],
  [6, 3],
  [8, 3],
])('with %i zones the end of a Call is %i selections from any writing', (zones, steps) => {
  const header = [{ id: 'Calling…', shortcut: 'calling' }, ...HEADER]
  const scene = sceneOf({ header, actions: [{ id: 'Speak', emphasis: 'primary' }] }, 'I ')
  const inAWord = draftOf('I ', [letterGroupsFor(roomIn(zones))[0]])
  for (const from of [START, inAWord, { ...START, surface: 'spelling' }]) {
    const pages = pagesOf(scene, zones).explore(from, steps)
    expect(pages[0].page.at(-1).detail).toContain('Stop calling')
    expect(stepsTo(pages, 'Stop calling')).toBe(steps)
    const waysToCall = pages.flatMap(({ page }) =>
      page.flatMap((choice, zone) => (choice && namedIn(choice)[0]?.label === 'Call' ? zone : []))
    )
    expect(new Set(waysToCall).size).toBe(1)
  }
})

test.each([{ surface: 'yesNo' }, { practice: { hits: [] } }])(
  'nothing covers the question that ends a Call: %j',
  (covering) => {
    const header = [{ id: 'Calling…', shortcut: 'calling' }, ...HEADER]
    const { view, explore } = pagesOf(sceneOf({ header }), 4)
    const from = { ...START, ...covering }
    const end = explore(from, 3)
      .flatMap(({ page }) => page)
      .find((choice) => choice?.label === 'Stop calling')
    expect(view(from).placard.covers).toBe(true)
    expect(view({ ...from, ...end.sets }).placard).toBeUndefined()
  }
)

test.each([4, 6, 8])('with %i zones the way onward is one selection, in one place', (zones) => {
  const actions = [{ id: 'Back' }, { id: 'Continue', shortcut: 'onward' }]
  for (const choices of [0, 2, 12]) {
    const pages = pagesOf(
      sceneOf({ content: numbered('voice', choices), actions }),
      zones
    ).explore()
    expect(pages[0].page.at(-2).label).toBe('Continue')
    expect(stepsTo(pages, 'Back')).toBeLessThanOrEqual(3)
  }
})

test.each([4, 6, 8])('with %i zones no card says Back or Undo and does neither', (zones) => {
  const pages = pagesOf(sceneOf({ actions: [{ id: 'Back' }] }), zones)
    .explore()
    .filter(({ position }) => position.surface === 'writing')
  const cards = pages.flatMap(({ page }) => page.filter((choice) => choice && !choice.effect))
  expect(cards.map(({ label, detail }) => [label, detail]).join()).not.toMatch(/Back|Undo/)
})

test('Undo on the Yes/No screen clears the answer, then leaves, and spares the message', () => {
  const { view } = pagesOf(sceneOf({}, 'I want '), 4)
  function undo(from) {
    const { effect, sets } = view({ ...from, menu: 1 }).page.find(({ label }) => label === 'Undo')
    expect(effect).toBeUndefined()
    return { ...from, ...sets }
  }
  const cleared = undo({ ...START, surface: 'yesNo', answer: 'Yes' })
  expect(view(cleared).placard.title).toBe('Yes or no?')
  expect(undo(cleared)).toEqual(START)
})

test('All keys names what the writing hides', () => {
  const actions = [{ id: 'Clear' }, { id: 'Save' }, { id: 'Speak', emphasis: 'primary' }]
  const pages = pagesOf(sceneOf({ actions, tabs: numbered('tab', 5) }, 'I '), 4).explore()
  const card = pages.flatMap(({ page }) => page).find((choice) => choice?.label === 'All keys')
  expect(card.detail).toBe('Clear · Save · Go to')
})

test('a word that is spelled anew leaves one space, and the caret back at the end', () => {
  const message = [
    goTo({ text: 'Zoo', start: 4, end: 7 }),
    RETYPE,
    { type: 'type', text: 'Zu' },
  ].reduce(editMessage, messageOf('ask Zoo to come '))
  const { page } = pagesOf({ ...sceneOf({}), pad: { message } }, 4).view({
    ...START,
    surface: 'spelling',
    menu: 0,
  })
  const { edit } = page.find(({ label }) => label === 'End the word').effect
  expect(editMessage(message, edit)).toMatchObject({ text: 'ask Zu to come ', caret: 15 })
})

test.each(['spelling', 'yesNo'] as const)(
  '%s goes on after a Rest with a Call in it',
  (surface) => {
    const navigator = createNavigator()
    const profile = { ...DEFAULT_PROFILE, eyeZones: 4 } as const
    const world: any = { t, suggest: () => [], decode: () => [], replies: [], settled: true }
    const show = (scene, resting: boolean) =>
      navigator.view({ scene, profile, world: { ...world, resting }, unreadable: false })
    navigator.move({ surface })
    const before = show(sceneOf({}, 'ask Z'), false)

    const { page } = show(sceneOf({ content: [{ id: 'Wake' }] }), true)
    expect(navigator.choose(3, page[3], 4, { checks: 0, worth: 1 }).label).toBe('Call')
    const after = show(sceneOf({}, 'ask Z'), false)
    expect([after.writing, after.placard]).toEqual([before.writing, before.placard])
  }
)

test('in Rest nothing is said, and Call is on the first page', () => {
  const scene = sceneOf({ content: [{ id: 'Wake' }], actions: [], header: [HEADER[1]] })
  const pages = pagesOf(scene, 4, { resting: true }).explore({ ...START, surface: 'yesNo' })
  expect(pages.map(({ page }) => page.map((choice) => choice?.label))).toEqual([
    ['Wake', undefined, undefined, 'Call'],
  ])
})

test('Yes and No lie opposite each other, and alone on two zones', () => {
  const labels = (zones) =>
    pagesOf(sceneOf({}), zones)
      .view({ ...START, surface: 'yesNo' })
      .page.map((choice) => choice?.label)
  expect(labels(2)).toEqual(['Yes', 'No'])
  expect(labels(8)).toEqual([undefined, 'Yes', 'No', 'Menu'])
})

test.each([
  ['en', 'I ', "can't"],
  ['es', 'Hasta ', 'mañana'],
  ['fr', 'Ouvre la ', 'fenêtre'],
  ['de', 'Meine ', 'Füße'],
] as const)(
  'in %s the groups after "%s" bring up %s, and any letter can be spelled',
  (language, before, word) => {
    const { suggest, decode } = createPredictor(openModel(readModel(language)))
    const { view, explore } = pagesOf(sceneOf({}, before), 4, { suggest, decode, language })
    const groups = [...searchKey(word)].map((letter) =>
      letterGroupsFor(3).find((group) => group.includes(letter))
    )
    expect(view(draftOf(before, groups)).writing.words).toContain(word)

    const typed = effectsIn(explore({ ...START, surface: 'spelling' })).map(
      ({ edit }) => edit?.text
    )
    expect(typed).toEqual(expect.arrayContaining([...`azQ'-?07${ACCENTED_LETTERS[language]}`]))
  }
)

test('spelling asks only which letter of each group that was already chosen', () => {
  const draft = { ...draftOf('Hi ', ['rstuvwxyz', 'abcdefgh']), surface: 'spelling' }
  const lettersAfter = (text) =>
    pagesOf(sceneOf({}, text), 4)
      .view(draft)
      .page.slice(0, 3)
      .flatMap(namedIn)
      .map(({ label }) => label)
      .join('')
  expect(['Hi ', 'Hi z'].map(lettersAfter)).toEqual(['rstuvwxyz', 'abcdefgh'])
  expect(["Hi z'", 'Hi Z-'].map(lettersAfter)).toEqual(['abcdefgh', 'abcdefgh'])
  expect(lettersAfter('Hi za')).toHaveLength(26)
})

test('the groups bring up custom words, and unknown ones that have been said twice', () => {
  const predictor = createPredictor(openModel(readModel('en')))
  const [a, i, r] = letterGroupsFor(3)
  const found = (...groups) => predictor.decode('Tell ', groups).map(({ label }) => label)
  expect([...found(r, a, i, i, r), ...found(i, r, a, r, i)].join()).not.toMatch(/Zbiku|Qwexi/)

  predictor.setCustomWords(['Zbiku'])
  for (const at of [1, 2]) predictor.learn(countUsage('Tell Qwexi', at))
  expect(found(r, a, i, i, r)).toContain('Zbiku')
  expect(found(i, r, a, r, i)).toContain('Qwexi')
})

test('no card rewrites a finished word, or a half-spelled name', () => {
  const { suggest } = createPredictor(openModel(readModel('en')))
  const rewritesOf = (text, surface) =>
    effectsIn(pagesOf(sceneOf({}, text), 8, { suggest }).explore({ ...START, surface }, 1))
      .flatMap(({ edit }) => (edit?.type === 'complete' ? edit.before : []))
      .filter((before) => !before.startsWith(text))
  expect(rewritesOf('I need hlep ', 'writing')).toEqual([])
  expect(rewritesOf('we go to gether', 'spelling')).not.toContain('we go together ')
  expect(rewritesOf('Ask Okaf', 'spelling')).toEqual([])
  expect(rewritesOf('I need hlep', 'spelling')).toContain('I need help ')
})

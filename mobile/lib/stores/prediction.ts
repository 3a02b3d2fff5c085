import { findLearnedWords } from '@/db/learned-words'
import { readUsage, saveUsage } from '@/db/learning'
import { ABC_ROWS, QWERTY_ROWS } from '@/lib/keyboard/layouts'
import { createLookAhead, type LookAhead } from '@/lib/prediction/look-ahead'
import { openModel } from '@/lib/prediction/model'
import { createPredictor, type Predictor } from '@/lib/prediction/predictor'
import { type LearnedWord, countUsage } from '@/lib/prediction/usage-counts'
import type { Language } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import { erasureStore } from './erasure'
import { historyStore } from './history'
import { noticeStore } from './notices'
import { phraseStore } from './phrases'
import { profileStore } from './profile'
import { wordStore } from './words'

/** The predictor's functions become new ones whenever their answers may have changed. */
type PredictionState = Pick<Predictor & LookAhead, keyof typeof NO_PREDICTIONS> & {
  status: 'loading' | 'ready' | 'failed'
  /** It rises when earlier answers must no longer be shown: their language is left, or words are erased. */
  edition: number
  /** Reads the language's model and what has been learned. */
  reload(): Promise<void>
  /** Undefined after the user has been told that storage failed. */
  findLearned(sought: string): Promise<LearnedWord[] | undefined>
  /** After false, the user has been told that storage failed. */
  forget(word: string): Promise<boolean>
  clearLearning(): Promise<boolean>
}

const USAGE_WAIT_MS = 50
/** Favourites are taken in batches, so that key presses are served in between. */
const FAVOURITES_AT_A_TIME = 250
const NO_PREDICTIONS = {
  suggest: () => [],
  lookAhead() {},
  nextCharacters: () => new Map(),
  suggestTraced: () => [],
  decode: () => [],
  isDoubtful: () => false,
  corrections: () => [],
}

export const predictionStore = defineStore<PredictionState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const words = wordStore(app)
  const phrases = phraseStore(app)
  const history = historyStore(app).getState()
  const { catchStorage } = noticeStore(app).getState()
  // Reading takes many queries, and a message stored among them would be counted twice or not at all.
  const { inTurn, erase, onErased, onForgotten } = erasureStore(app).getState()
  const nextFavourites = app.createTimer()
  let loaded: { language: Language; predictor: Predictor } | undefined

  function change(work: (predictor: Predictor) => void) {
    if (!loaded) return
    const { predictor } = loaded
    work(predictor)
    set({
      status: 'ready',
      ...createLookAhead(predictor),
      nextCharacters: (before) => predictor.nextCharacters(before),
      suggestTraced: (...request) => predictor.suggestTraced(...request),
      decode: (...request) => predictor.decode(...request),
      isDoubtful: (word) => predictor.isDoubtful(word),
      corrections: (...request) => predictor.corrections(...request),
    })
  }

  const followWords = (predictor: Predictor) =>
    predictor.setCustomWords(words.getState().words.map(({ word }) => word))
  function followPhrases(predictor: Predictor) {
    const done = predictor.setFavourites(phrases.getState().phrases, FAVOURITES_AT_A_TIME)
    if (!done) nextFavourites.start(() => change(followPhrases), 0)
  }
  const followKeyboard = (predictor: Predictor) =>
    predictor.setKeyRows(
      profiles.getState().profile.activeKeyboard === 'abc' ? ABC_ROWS : QWERTY_ROWS
    )

  async function load() {
    const { language } = profiles.getState().profile
    const predictor = createPredictor(openModel(await app.services.models.read(language)))
    function serve() {
      if (language !== profiles.getState().profile.language) return
      const edition = get().edition + Number(loaded?.predictor !== predictor)
      loaded = { language, predictor }
      words.setState({ everydaySpelling: predictor.everydaySpelling })
      for (const follow of [followWords, followPhrases, followKeyboard]) change(follow)
      set({ edition })
    }
    // The bundled model serves while years of counts are read, and without storage at all.
    const patience = app.createTimer()
    patience.start(serve, USAGE_WAIT_MS)
    await readUsage(app.db, language, predictor.learn).catch(catchStorage('read learning'))
    patience.clear()
    serve()
  }

  const reload = () =>
    inTurn(load).catch((cause) => {
      app.log.record('load language model', cause)
      unload('failed')
    })

  function unload(status: 'loading' | 'failed') {
    loaded = undefined
    set({ ...NO_PREDICTIONS, status, edition: get().edition + 1 })
  }

  history.onSpoken(({ text, spokenAt }) => {
    const { language, learningPaused } = profiles.getState().profile
    if (get().status === 'failed') void reload()
    if (learningPaused) return
    inTurn(() => {
      const usage = countUsage(text, spokenAt)
      if (loaded?.language === language) change((predictor) => predictor.learn(usage))
      return app.db.transaction((tx) => saveUsage(tx, language, usage))
    }).catch(catchStorage('save learning'))
  })
  onErased(() => void reload())
  onForgotten(() => void reload())
  words.subscribe((now, before) => now.words !== before.words && change(followWords))
  phrases.subscribe((now, before) => now.phrases !== before.phrases && change(followPhrases))
  profiles.subscribe(({ profile }, before) => {
    if (profile.activeKeyboard !== before.profile.activeKeyboard) change(followKeyboard)
    if (profile.language === before.profile.language) return
    unload('loading')
    void reload()
  })
  void reload()

  return {
    ...NO_PREDICTIONS,
    status: 'loading',
    edition: 0,
    reload,
    findLearned: (sought) =>
      inTurn(() => findLearnedWords(app.db, profiles.getState().profile.language, sought)).catch(
        catchStorage('find learned words')
      ),
    forget: (word) => erase({ of: 'word', word, language: profiles.getState().profile.language }),
    clearLearning: () => erase({ of: 'learning' }),
  }
})

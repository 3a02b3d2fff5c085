import { Image } from 'expo-image'
import { useState } from 'react'
import { useTimeout } from '@/components/ui/use-timeout'
import { messageOf } from '@/lib/message/message'
import type { App } from '@/lib/runtime/app'
import { pictureStore } from '@/lib/stores/pictures'
import { profileStore } from '@/lib/stores/profile'
import { symbolStore } from '@/lib/stores/symbols'
import { createComposer } from '@/lib/symbols/composer'
import { homePageId } from '@/lib/symbols/keyboard'
import type { Picture } from '@/lib/symbols/picture'
import { pictureIndex } from '@/lib/symbols/picture-index'
import { atStage } from '@/lib/symbols/stages'
import { TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { useApp } from '@/lib/use-app'
import { KEY_PICTURES } from './grid-keys'

const AFTER_START_UP_MS = 2000
/** Key presses are served between two lots. */
const LOT = { pictures: 4, pauseMs: 50 }
const TILES_A_PAGE = 24

/** A picture's first drawing costs far more than its next, so those that are seen first are read ahead. */
export function WarmPictures() {
  const app = useApp()
  const [left, setLeft] = useState<Picture[]>()

  async function warm() {
    if (!left) return setLeft(firstPictures(app))
    if (left.length === 0) return
    const { locate } = pictureStore(app).getState()
    const addresses = await Promise.all(left.slice(0, LOT.pictures).map(locate))
    await Promise.all(addresses.map((address) => address && Image.prefetch(address, 'memory')))
    setLeft(left.slice(LOT.pictures))
  }

  const step = () => void warm().catch(app.log.catching('open pictures'))
  useTimeout(step, left ? LOT.pauseMs : AFTER_START_UP_MS, left)
  return null
}

function firstPictures(app: App) {
  const { profile } = profileStore(app).getState()
  const vocabulary = atStage(symbolStore(app).getState().vocabulary, profile.wordStage)
  // The index is kept, and the first suggestions need it.
  pictureIndex(vocabulary)
  const tiles = [homePageId(vocabulary, profile), TOPICS_PAGE_ID].flatMap((id) =>
    [...vocabulary.grids.get(id)!.cells.values()].slice(0, TILES_A_PAGE)
  )
  // So are the word forms that the first labels need.
  const composer = createComposer(messageOf(''), vocabulary, profile)
  for (const tile of tiles) composer.labelOf(tile)
  return [...KEY_PICTURES, ...tiles.flatMap(({ picture }) => picture ?? [])]
}

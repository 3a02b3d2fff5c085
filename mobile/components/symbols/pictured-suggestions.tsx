import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { NoSuggestions, useForecast } from '@/components/prediction/suggestion-row'
import { useSteadySuggestions } from '@/components/prediction/use-steady-suggestions'
import { endsInAWord } from '@/lib/message/spacing'
import { pickingSlot } from '@/lib/prediction/forecast'
import { composerStore } from '@/lib/stores/composer'
import { messageStore } from '@/lib/stores/message'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import { symbolStore } from '@/lib/stores/symbols'
import { appealAsPictures, withPictures } from '@/lib/symbols/picture-suggestions'
import { pictureIndex } from '@/lib/symbols/picture-index'
import { atStage } from '@/lib/symbols/stages'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { PictureRow } from './picture-row'
import { PictureKey } from './symbol-tile'

export function PicturedSuggestions({ before }: { before: string }) {
  return (
    <ScanGroup order="suggestions" oneRow>
      <Offers before={before} />
    </ScanGroup>
  )
}

function Offers({ before }: { before: string }) {
  const { t } = useTranslation('prediction')
  const { edit } = useActions(messageStore)
  const { echo } = useActions(symbolKeyboardStore)
  const { index, appeal } = usePictures()
  const { suggestions, onHold } = useSteadySuggestions(before, { appeal })
  const offers = useMemo(() => withPictures(suggestions, index), [suggestions, index])
  const composer = useAppStore(composerStore, (state) => state.composer)
  const [grammar] = useSetting('grammar')
  useForecast(before, offers)

  type Offer = (typeof offers)[number]

  /** A next word that is a tile's takes its form as the tile would. */
  const isFormed = (offer: Offer) => grammar && offer.isTile && !endsInAWord(before)
  const labelOf = (offer: Offer) => (isFormed(offer) ? composer.add(offer.tile).says : offer.label)

  function pick(offer: Offer) {
    const { before, tile, isTile } = offer
    const tileId = isTile ? tile.id : undefined
    edit(isFormed(offer) ? composer.add(tile).edit : { type: 'complete', before, tileId })
    echo(labelOf(offer), isTile ? tile : undefined)
  }

  return (
    <PictureRow label={t('row.name')} items={offers} empty={<NoSuggestions />}>
      {(offer, cell) => (
        <PictureKey
          variant="tinted"
          cell={cell}
          label={labelOf(offer)}
          // Heard aloud, "a" would be no different from the letter's key.
          name={offer.label.length === 1 ? t('row.word', { word: offer.label }) : undefined}
          picture={offer.tile.picture}
          meaning={pickingSlot(offers.indexOf(offer))}
          onHold={onHold}
          onSelect={() => pick(offer)}
        />
      )}
    </PictureRow>
  )
}

function usePictures() {
  const [stage] = useSetting('wordStage')
  const { vocabulary, status } = useAppStore(symbolStore, ({ vocabulary, status }) => ({
    vocabulary,
    status,
  }))
  const index = useAppStore(symbolKeyboardStore, ({ view }) =>
    pictureIndex(atStage(vocabulary, stage), view?.page.id)
  )
  // Until the user's edits are read, a tile that they hid would be suggested.
  const loading = status === 'loading'
  const appeal = useMemo(() => (loading ? () => 0 : appealAsPictures(index)), [loading, index])
  return { index, appeal }
}

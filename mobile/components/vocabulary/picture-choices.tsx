import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SymbolFace } from '@/components/symbols/symbol-face'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import type { Tile } from '@/lib/symbols/tile'
import { useActions } from '@/lib/use-app'
import { SymbolSearchDialog } from './symbol-search-dialog'

const CHOICE = { stacked: true, className: 'flex-1' }

/** The tile as it looks now, beside the three places that a picture can come from. */
export function PictureChoices({ tile }: { tile: Tile }) {
  const { t } = useTranslation('symbols')
  const { tablet, theme } = useLook()
  const { setPicture, setPhoto } = useActions(tileEditorStore)
  const [searching, setSearching] = useState(false)
  const side = tablet ? 150 : 100
  const cell = { width: side, height: side }

  return (
    <Row>
      <View
        role="img"
        aria-label={t('picture.preview')}
        className="rounded-xl border border-divider"
        style={[cell, { backgroundColor: WORD_CLASS_COLOURS[theme][tile.wordClass] }]}>
        <SymbolFace label={tile.label} picture={tile.picture} cell={cell} />
      </View>
      <Button
        {...CHOICE}
        label={t('picture.search')}
        icon={Search}
        onSelect={() => setSearching(true)}
      />
      <Button
        {...CHOICE}
        label={t('picture.library')}
        icon={Images}
        touchOnly
        onSelect={() => setPhoto(tile, 'library')}
      />
      <Button
        {...CHOICE}
        label={t('picture.camera')}
        icon={Camera}
        touchOnly
        onSelect={() => setPhoto(tile, 'camera')}
      />
      {searching && (
        <SymbolSearchDialog
          firstQuery={tile.label}
          onSelect={(picture) => setPicture(tile, picture).then(() => setSearching(false))}
          onClose={() => setSearching(false)}
        />
      )}
    </Row>
  )
}

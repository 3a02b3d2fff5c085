import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SearchField } from '@/components/keyboard/search-field'
import { SymbolFace } from '@/components/symbols/symbol-face'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Pager } from '@/components/ui/pager'
import { Tile } from '@/components/ui/tile'
import { useBox } from '@/components/ui/use-box'
import { noticeStore } from '@/lib/stores/notices'
import { pictureStore } from '@/lib/stores/pictures'
import type { Picture } from '@/lib/symbols/picture'
import type { Found, SymbolSearch } from '@/lib/symbols/search'
import { useActions, useSetting } from '@/lib/use-app'

type SymbolSearchDialogProps = {
  firstQuery: string
  onSelect(picture: Picture | null): void
  onClose(): void
}

export function SymbolSearchDialog({ firstQuery, onSelect, onClose }: SymbolSearchDialogProps) {
  const { t } = useTranslation('symbols')
  const search = useSearch()
  const [query, setQuery] = useState(firstQuery)
  const found = useMemo(() => search?.find(query), [search, query])
  const missed = found?.length === 0
  const shown = useMemo(() => (missed ? search?.find('') : found), [missed, search, found])

  return (
    <Dialog full title={t('picture.search')} onClose={onClose}>
      <SearchField
        label={t('picture.query')}
        value={query}
        noMatch={t('picture.noMatch')}
        found={found}
        onChange={setQuery}
      />
      <Pager
        key={query}
        items={shown ?? []}
        keyOf={({ picture }) => picture}
        cell={{ width: 100, height: 92 }}
        renderItem={(item) => <Result {...item} onSelect={() => onSelect(item.picture)} />}
        footer={
          <>
            <BackButton onSelect={onClose} />
            <Button
              label={t('picture.none')}
              icon={ImageOff}
              onSelect={() => onSelect(null)}
              className="flex-1"
            />
          </>
        }
      />
    </Dialog>
  )
}

function Result({ name, picture, onSelect }: Found & { onSelect(): void }) {
  const [cell, measured] = useBox()
  return (
    <Tile label={name} onSelect={onSelect} className="flex-1">
      <View {...measured} className="flex-1">
        {cell && <SymbolFace label={name} picture={picture} cell={cell} />}
      </View>
    </Tile>
  )
}

function useSearch() {
  const [language] = useSetting('language')
  const { openSearchWithSets } = useActions(pictureStore)
  const { catchStorage } = useActions(noticeStore)
  const [search, setSearch] = useState<SymbolSearch>()
  useEffect(() => {
    openSearchWithSets(language).then(setSearch, catchStorage('open pictures'))
  }, [openSearchWithSets, language, catchStorage])
  return search
}

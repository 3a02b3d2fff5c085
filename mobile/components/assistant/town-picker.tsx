import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/keyboard/text-entry'
import { EmptyState } from '@/components/ui/empty-state'
import { PickDialog } from '@/components/ui/pick-dialog'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useApp, useSetting } from '@/lib/use-app'
import { findTowns, type FoundTown } from '@/lib/weather/town-list'

export function TownPicker({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('answers', { keyPrefix: 'town' })
  const { readTownList } = useApp().services
  const [language] = useSetting('language')
  const { update } = useActions(profileStore)
  const { catchStorage } = useActions(noticeStore)
  const [typed, setTyped] = useState('')
  const [found, setFound] = useState<FoundTown[]>()

  function search(text: string) {
    setTyped(text)
    readTownList()
      .then((list) => setFound(findTowns(list, text, language)))
      .catch(catchStorage('read towns'))
  }

  if (!found) {
    return (
      <TextEntry
        title={t('name')}
        value={typed}
        onClose={onClose}
        submit={{ label: t('search'), icon: Search, onSelect: search }}
      />
    )
  }
  return (
    <PickDialog
      title={t('pick')}
      options={found.map(({ town, unit }, place) => ({
        id: String(place),
        label: `${town.name}, ${town.area}`,
        onSelect() {
          update({ town, temperatureUnit: unit })
          onClose()
        },
      }))}
      empty={<EmptyState icon={MapPinOff} title={t('notFound')} text={t('tryNearby')} />}
      onClose={() => setFound(undefined)}
    />
  )
}

import Keyboard from 'lucide-react-native/icons/keyboard'
import Send from 'lucide-react-native/icons/send'
import Star from 'lucide-react-native/icons/star'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/keyboard/text-entry'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { namesIn } from '@/lib/requests/names'
import { assistantStore } from '@/lib/stores/assistant'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { useActions, useApp, useAppStore, useSetting } from '@/lib/use-app'
import { FavouriteRequests } from './favourite-requests'

export function AskRow({ className }: { className: string }) {
  const { t } = useTranslation(['assistant', 'common'])
  const draft = useAppStore(assistantStore, (assistant) => assistant.draft)
  const { ask, keepDraft } = useActions(assistantStore)
  const app = useApp()
  const [room] = useSetting('room')
  const [route, setRoute] = useSetting('replyRoute')
  const [open, setOpen] = useState<'keyboard' | 'favourites'>()
  const [names, setNames] = useState<string[]>()
  const aloud = route === 'speaker'

  function openKeyboard() {
    setNames(namesIn(homeDeviceStore(app).getState().devices, room))
    setOpen('keyboard')
  }

  function closeKeyboard(text: string) {
    keepDraft(text)
    setOpen(undefined)
  }

  return (
    <Row className={className}>
      <Tile
        label={t('type')}
        detail={draft}
        onSelect={openKeyboard}
        className="flex-[2] flex-row items-center gap-2 px-3 tablet:flex-[3] tablet:gap-3 tablet:px-5">
        <Icon shape={Keyboard} tone="accent" />
        <Text variant="label" numberOfLines={2} className="flex-1">
          {draft || t('type')}
        </Text>
      </Tile>
      <Button
        label={t('favourites.open')}
        icon={Star}
        stacked
        onSelect={() => setOpen('favourites')}
        className="flex-1"
      />
      <Button
        role="switch"
        label={t('aloud')}
        icon={aloud ? Volume2 : VolumeX}
        stacked
        chosen={aloud}
        onSelect={() => setRoute(aloud ? 'silent' : 'speaker')}
        className="flex-1"
      />
      {open === 'favourites' && <FavouriteRequests onClose={() => setOpen(undefined)} />}
      {open === 'keyboard' && (
        <TextEntry
          title={t('type')}
          value={draft}
          names={names}
          onChange={keepDraft}
          onClose={closeKeyboard}
          submit={{
            label: t('common:send'),
            icon: Send,
            onSelect: (text) => ask(text) && closeKeyboard(''),
          }}
        />
      )}
    </Row>
  )
}

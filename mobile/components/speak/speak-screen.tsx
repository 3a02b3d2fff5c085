import Shapes from 'lucide-react-native/icons/shapes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { WritingPad } from '@/components/eyes/writing-pad'
import { PhrasesPage } from '@/components/favourites/phrases-page'
import { LetterKeyboard } from '@/components/keyboard/letter-keyboard'
import { MainActionContext } from '@/components/keyboard/main-action'
import { MessageView } from '@/components/keyboard/message-view'
import { SuggestionRow } from '@/components/prediction/suggestion-row'
import { Screen } from '@/components/shell/screen'
import { IllustratedMessage } from '@/components/symbols/illustrated-message'
import { PicturedSuggestions } from '@/components/symbols/pictured-suggestions'
import { SymbolGrid } from '@/components/symbols/symbol-grid'
import { Chips } from '@/components/ui/chips'
import type { IconShape } from '@/components/ui/icon'
import { useLook } from '@/components/ui/use-look'
import { letterLayoutFor, ordersByFrequency } from '@/lib/keyboard/layouts'
import { textBeforeCaret } from '@/lib/message/message'
import { KEYBOARDS } from '@/lib/profile'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { ActionRow } from './action-row'
import { HardwareTyping } from './hardware-typing'
import { useSpeakAction } from './speak-key'

const KEYBOARD_CHOICES = [...KEYBOARDS, 'phrases'] as const

type KeyboardChoice = (typeof KEYBOARD_CHOICES)[number]

/** Someone who cannot read must find the way back to their keyboard. */
const ICONS: Partial<Record<KeyboardChoice, IconShape>> = { symbols: Shapes }

export function SpeakScreen() {
  const { t } = useTranslation('speak')
  const { short, wide } = useLook()
  const [keyboard, setKeyboard] = useSetting('activeKeyboard')
  const [onPhrases, setOnPhrases] = useState(false)
  const choice = onPhrases ? 'phrases' : keyboard
  const byFrequency = useAppStore(profileStore, ({ profile }) => ordersByFrequency(profile))
  const nameOf = (value: KeyboardChoice) =>
    t(`keyboards.${byFrequency && value === 'qwerty' ? 'frequency' : value}`)

  function switchTo(next: KeyboardChoice) {
    setOnPhrases(next === 'phrases')
    if (next !== 'phrases') setKeyboard(next)
  }

  return (
    <Screen title={t('title')} headline={short ? <MessageBar /> : undefined}>
      {!short && <MessageBar />}
      {choice !== 'phrases' && <Suggestions pictures={choice === 'symbols'} />}
      <View className="flex-[4.6]">
        <Keys choice={choice} />
      </View>
      <View className={cn('gap-gutter', wide && 'flex-row-reverse gap-4 tablet:h-20')}>
        <ActionRow className={wide ? 'flex-[3]' : ''} />
        <ScanGroup order="switcher">
          <Chips
            label={t('keyboard')}
            options={KEYBOARD_CHOICES.map((value) => ({
              value,
              label: nameOf(value),
              icon: ICONS[value],
            }))}
            value={choice}
            onChange={switchTo}
            className={wide ? 'flex-[2]' : ''}
          />
        </ScanGroup>
      </View>
      <HardwareTyping />
      {choice !== 'phrases' && choice !== 'symbols' && <MessagePad />}
    </Screen>
  )
}

function MessageBar() {
  const { t } = useTranslation()
  const message = useAppStore(messageStore, (state) => state.message)
  const [keyboard] = useSetting('activeKeyboard')
  return (
    <MessageView label={t('message')} message={message} className="flex-1">
      {keyboard === 'symbols' ? <IllustratedMessage message={message} /> : undefined}
    </MessageView>
  )
}

function MessagePad() {
  const { message, edit } = useAppStore(messageStore, (state) => state)
  return <WritingPad message={message} edit={edit} />
}

function Suggestions({ pictures }: { pictures: boolean }) {
  const { edit } = useActions(messageStore)
  const before = useAppStore(messageStore, ({ message }) => textBeforeCaret(message))
  const Row = pictures ? PicturedSuggestions : SuggestionRow
  return (
    <Row before={before} onPick={(before, tileId) => edit({ type: 'complete', before, tileId })} />
  )
}

function Keys({ choice }: { choice: KeyboardChoice }) {
  const { edit } = useActions(messageStore)
  const layout = useAppStore(profileStore, ({ profile }) => letterLayoutFor(profile))
  const speak = useSpeakAction()
  if (choice === 'phrases') return <PhrasesPage />
  if (choice === 'symbols') return <SymbolGrid />
  return (
    <MainActionContext value={speak}>
      <LetterKeyboard key={choice} layout={layout} onEdit={edit} />
    </MainActionContext>
  )
}

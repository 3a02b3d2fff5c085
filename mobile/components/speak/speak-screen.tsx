import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { WritingPad } from '@/components/eyes/writing-pad'
import { PhrasesPage } from '@/components/favourites/phrases-page'
import { LetterKeyboard } from '@/components/keyboard/letter-keyboard'
import { MainActionContext } from '@/components/keyboard/main-action'
import { MessageField } from '@/components/keyboard/message-field'
import { MessageView } from '@/components/keyboard/message-view'
import { type Keyboard, useKeyboard } from '@/components/keyboard/use-keyboard'
import { WordPicker } from '@/components/keyboard/word-picker'
import { MoreKey, WithMorePanel } from '@/components/more/more-key'
import { CorrectionRow } from '@/components/prediction/correction-row'
import { SuggestionRow } from '@/components/prediction/suggestion-row'
import { Screen } from '@/components/shell/screen'
import { PageName } from '@/components/symbols/page-name'
import { PicturedSuggestions } from '@/components/symbols/pictured-suggestions'
import { PicturesIcon } from '@/components/symbols/pictures-icon'
import { SymbolGrid } from '@/components/symbols/symbol-grid'
import { usePageAhead } from '@/components/symbols/use-page-ahead'
import { Chips } from '@/components/ui/chips'
import type { IconShape } from '@/components/ui/icon'
import { useHeaderGuest } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { isSimple, usesSymbols } from '@/lib/controls'
import { letterLayoutFor, ordersByFrequency } from '@/lib/keyboard/layouts'
import { wordInHand } from '@/lib/message/correcting'
import { textBeforeCaret } from '@/lib/message/message'
import { KEYBOARDS } from '@/lib/profile'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore, useSetting, useShows } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { ActionRow, ACTIONS } from './action-row'
import { HardwareTyping } from './hardware-typing'
import { ReplyStrip } from './reply-strip'
import { useSpeakAction } from './speak-key'
import { useFirstHint } from './use-first-hint'

const KEYBOARD_CHOICES = [...KEYBOARDS, 'phrases'] as const

type KeyboardChoice = (typeof KEYBOARD_CHOICES)[number]

type PartProps = { choice: KeyboardChoice; keyboard: Keyboard }

const hasLetters = (choice: KeyboardChoice) => choice !== 'phrases' && choice !== 'symbols'

/** Someone who cannot read must find the way back to their keyboard. */
const ICONS: Partial<Record<KeyboardChoice, IconShape>> = { symbols: PicturesIcon }

export function SpeakScreen() {
  const { t } = useTranslation('speak')
  const { short, wide, tablet } = useLook()
  const [active, setActive] = useSetting('activeKeyboard')
  const keyboard = useKeyboard()
  const prepareSymbols = usePageAhead('open')
  const [onPhrases, setOnPhrases] = useState(false)
  const simple = useAppStore(profileStore, ({ profile }) => isSimple(profile))
  const hasMessage = useShows('message')
  const hasSuggestions = useShows('suggestions')
  const hasKeyboards = useShows('keyboards')
  const hasActions = useShows(...ACTIONS)
  const hasMore = useShows('more')
  const moreAtFoot = hasMore && !tablet
  const choice = simple ? 'symbols' : onPhrases && hasKeyboards ? 'phrases' : active
  const byFrequency = useAppStore(profileStore, ({ profile }) => ordersByFrequency(profile))
  const nameOf = (value: KeyboardChoice) =>
    t(`keyboards.${byFrequency && value === 'qwerty' ? 'frequency' : value}`)

  function switchTo(next: KeyboardChoice) {
    setOnPhrases(next === 'phrases')
    if (next !== 'phrases') setActive(next)
    if (next !== choice) keyboard.setState(keyboard.getInitialState(), true)
  }

  const part: PartProps = { choice, keyboard }
  const headline = short || choice === 'symbols' ? <Headline {...part} /> : undefined
  const message = !short && hasMessage && <MessageBar {...part} />

  return (
    <Screen title={t('title')} headline={headline}>
      <WithMorePanel>
        {tablet && hasMore ? <ReplyStrip>{message}</ReplyStrip> : message}
        {choice !== 'phrases' && hasSuggestions && <Suggestions {...part} />}
        <View className="flex-[4.6]">
          <Keys {...part} />
        </View>
        {(hasActions || hasKeyboards || moreAtFoot) && (
          <View className={cn('gap-gutter', wide && 'flex-row-reverse gap-4 tablet:h-20')}>
            <ActionRow withMore={moreAtFoot && !hasKeyboards} className={wide ? 'flex-[3]' : ''} />
            {hasKeyboards && (
              <ScanGroup order="switcher" name={t('rows.keyboards')}>
                <Row className={cn(wide && 'min-w-[264px] flex-[2]')}>
                  <Chips
                    label={t('keyboard')}
                    options={KEYBOARD_CHOICES.map((value) => ({
                      value,
                      label: nameOf(value),
                      icon: ICONS[value],
                      prepare: value === 'symbols' ? prepareSymbols : undefined,
                    }))}
                    value={choice}
                    onChange={switchTo}
                    className="flex-[4.4]"
                  />
                  {moreAtFoot && <MoreKey className="flex-1" />}
                </Row>
              </ScanGroup>
            )}
          </View>
        )}
        {!simple && <HardwareTyping />}
        {hasLetters(choice) && <OverLetters {...part} />}
      </WithMorePanel>
    </Screen>
  )
}

/** On a phone on its side the page's name shares the header with the message, and gives way to a notice. */
function Headline(part: PartProps) {
  const { short } = useLook()
  const shared = useShows('message') && short
  const crowded = useHeaderGuest() !== null && shared
  return (
    <>
      {part.choice === 'symbols' && !crowded && <PageName className={shared ? 'w-32' : 'flex-1'} />}
      {shared && <MessageBar {...part} />}
    </>
  )
}

function MessageBar({ choice, keyboard }: PartProps) {
  const { t } = useTranslation()
  const { message, edit } = useAppStore(messageStore, (state) => state)
  const { pictured, simple } = useAppStore(profileStore, ({ profile }) => ({
    pictured: usesSymbols(profile),
    simple: isSimple(profile),
  }))
  const checked = useShows('suggestions') && hasLetters(choice)
  const view = { label: t('message'), message, pictured, hint: useFirstHint() }
  // A beginner touches the pictures to point at them, and may have no Undo.
  if (simple) return <MessageView {...view} className="flex-1" />
  return <MessageField {...view} onEdit={edit} keyboard={keyboard} checked={checked} />
}

/** What covers the page while letters are written: the list of words, and the eyes' own way. */
function OverLetters({ keyboard }: PartProps) {
  const { message, edit } = useAppStore(messageStore, (state) => state)
  return (
    <>
      <WordPicker message={message} keyboard={keyboard} onEdit={edit} />
      <WritingPad message={message} edit={edit} />
    </>
  )
}

function Suggestions({ choice, keyboard }: PartProps) {
  const { message, edit } = useAppStore(messageStore, (state) => state)
  const before = textBeforeCaret(message)
  if (choice === 'symbols') return <PicturedSuggestions before={before} />
  if (wordInHand(message)) return <CorrectionRow message={message} onEdit={edit} />
  return (
    <SuggestionRow
      before={before}
      keyboard={keyboard}
      onPick={(before) => edit({ type: 'complete', before })}
    />
  )
}

function Keys({ choice, keyboard }: PartProps) {
  const { edit } = useActions(messageStore)
  const layout = useAppStore(profileStore, ({ profile }) => letterLayoutFor(profile))
  const speak = useSpeakAction()
  if (choice === 'phrases') return <PhrasesPage />
  if (choice === 'symbols') return <SymbolGrid />
  return (
    <MainActionContext value={speak}>
      <LetterKeyboard layout={layout} keyboard={keyboard} onEdit={edit} />
    </MainActionContext>
  )
}

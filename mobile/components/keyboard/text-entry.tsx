import Check from 'lucide-react-native/icons/check'
import Eraser from 'lucide-react-native/icons/eraser'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Undo2 from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useCallback, useEffect, useEffectEvent, useReducer, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { WritingPad } from '@/components/eyes/writing-pad'
import { CorrectionRow } from '@/components/prediction/correction-row'
import { SuggestionRow } from '@/components/prediction/suggestion-row'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import type { IconShape } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { letterLayoutFor } from '@/lib/keyboard/layouts'
import { wordInHand } from '@/lib/message/correcting'
import { type Edit, editMessage, messageOf, textBeforeCaret } from '@/lib/message/message'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore } from '@/lib/use-app'
import { LetterKeyboard } from './letter-keyboard'
import { MainActionContext } from './main-action'
import { MessageField } from './message-field'
import { SystemTyping } from './system-typing'
import { useKeyboard } from './use-keyboard'
import { WordPicker } from './word-picker'

/** Only `words` gets suggestions. */
export type TextKind = 'words' | 'address' | 'digits'

type TextEntryProps = {
  title: string
  value: string
  kind?: TextKind
  /** Suggested in this field only, the likeliest first. */
  names?: string[]
  /** Shown in place of the suggestions. */
  renderOffers?(text: string): ReactNode
  /** For a supporter's field: opened by a finger, it starts on the device's own keyboard. */
  deviceKeysFirst?: boolean
  /** Hears each edit, for a draft that must outlive a restart. */
  onChange?(text: string): void
  /** Gets the text as it stands, so that nothing typed is lost. */
  onClose(text: string): void
  /** The main action, in place of Done. */
  submit?: { label: string; icon: IconShape; sends?: boolean; onSelect(text: string): void }
}

/** Our own keyboard, as a full dialog. */
export function TextEntry(props: TextEntryProps) {
  const { title, value, kind = 'words', names, onChange, onClose, submit } = props
  const { renderOffers, deviceKeysFirst = false } = props
  const { t } = useTranslation()
  const { short } = useLook()
  const layout = useAppStore(profileStore, ({ profile }) => letterLayoutFor(profile))
  const { lastVia } = useActions(accessStore)
  const [message, dispatch] = useReducer(editMessage, value, messageOf)
  const keyboard = useKeyboard(kind === 'digits' ? 'numbers' : 'letters')
  const suggests = kind === 'words' && !renderOffers
  const [onSystemKeyboard, setOnSystemKeyboard] = useState(deviceKeysFirst && lastVia() === 'touch')
  // The device's field keeps its own text, and would not show an edit that is made here.
  const edit = useCallback((change: Edit) => {
    setOnSystemKeyboard(false)
    dispatch(change)
  }, [])
  const report = useEffectEvent((text: string) => text !== value && onChange?.(text))
  useEffect(() => void report(message.text), [message.text])
  const close = () => onClose(message.text)
  const ending = submit ?? { label: t('done'), icon: Check, onSelect: onClose }
  const main = { ...ending, onSelect: () => ending.onSelect(message.text) }
  const minor = { stacked: true, className: 'flex-1' }

  const field = onSystemKeyboard ? (
    <SystemTyping
      label={title}
      kind={kind}
      text={message.text}
      onChange={(text) => dispatch({ type: 'replace', text })}
      onSubmit={deviceKeysFirst ? main.onSelect : undefined}
      onEnd={() => setOnSystemKeyboard(false)}
    />
  ) : (
    <MessageField
      label={title}
      onEdit={edit}
      checked={suggests}
      {...{ message, keyboard, names }}
    />
  )

  return (
    <Dialog full title={title} headline={short ? field : undefined} onClose={close}>
      {!short && field}
      {renderOffers?.(message.text)}
      {suggests && wordInHand(message) && <CorrectionRow message={message} onEdit={edit} />}
      {suggests && !wordInHand(message) && (
        <SuggestionRow
          before={textBeforeCaret(message)}
          names={names}
          keyboard={keyboard}
          onPick={(before) => edit({ type: 'complete', before })}
        />
      )}
      <View className="max-h-[440px] flex-[4] tablet:max-h-[680px]">
        <MainActionContext value={main}>
          <LetterKeyboard layout={layout} keyboard={keyboard} onEdit={edit} />
        </MainActionContext>
      </View>
      <ScanGroup order="actions">
        <Row>
          {submit && <Button {...minor} label={t('close')} icon={X} onSelect={close} />}
          <Button
            {...minor}
            label={t('clear')}
            icon={Eraser}
            onSelect={() => edit({ type: 'clear' })}
          />
          <Button
            {...minor}
            label={t('undo')}
            icon={Undo2}
            shortcut="undo"
            onSelect={() => edit({ type: 'undo' })}
          />
          <Button
            {...minor}
            label={t('systemKeyboard')}
            icon={Keyboard}
            touchOnly
            onSelect={() => setOnSystemKeyboard(true)}
          />
          <Button sends={submit !== undefined} {...main} variant="primary" className="flex-[1.7]" />
        </Row>
      </ScanGroup>
      <WordPicker message={message} keyboard={keyboard} onEdit={edit} />
      {kind === 'words' && !onSystemKeyboard && (
        <WritingPad {...{ message, edit, names }} checked={suggests} />
      )}
    </Dialog>
  )
}

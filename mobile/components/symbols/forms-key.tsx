import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { useBox } from '@/components/ui/use-box'
import type { Form } from '@/lib/grammar/word'
import { composerStore } from '@/lib/stores/composer'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import { symbolStore } from '@/lib/stores/symbols'
import type { FormChoice } from '@/lib/symbols/composer'
import { emojiPicture, type Picture } from '@/lib/symbols/picture'
import type { Area } from '@/lib/symbols/screens'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { SymbolPicture } from './symbol-picture'
import { PictureKey } from './symbol-tile'

const FORMS_PICTURE = emojiPicture('🪄')

/** What stands beside the word's own picture, for someone who cannot read. */
const SIGNS: Partial<Record<Form, Picture>> = {
  past: emojiPicture('⏪'),
  imperfect: emojiPicture('⏮️'),
  future: emojiPicture('⏩'),
  present: 'drawing:now',
  ongoing: emojiPicture('▶️'),
  perfect: emojiPicture('🏁'),
  conditional: emojiPicture('💭'),
  command: emojiPicture('❗'),
  comparative: emojiPicture('➕'),
  superlative: emojiPicture('🥇'),
  feminine: emojiPicture('♀️'),
  masculine: emojiPicture('♂️'),
  possessive: 'drawing:have',
  american: emojiPicture('🇺🇸'),
}

export function FormsKey({ cell }: { cell: Area }) {
  const { t } = useTranslation('symbols')
  const app = useApp()
  const { show } = useActions(noticeStore)
  const [open, setOpen] = useState(false)

  function offer() {
    if (composerStore(app).getState().composer.forms().length > 0) return setOpen(true)
    show({ text: t(messageStore(app).getState().message.text ? 'forms.none' : 'forms.wordFirst') })
  }

  return (
    <>
      <PictureKey
        variant="function"
        cell={cell}
        label={t('forms.key')}
        picture={FORMS_PICTURE}
        onSelect={offer}
      />
      {open && <FormsDialog onClose={() => setOpen(false)} />}
    </>
  )
}

function FormsDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('symbols')
  const composer = useAppStore(composerStore, (state) => state.composer)
  const choices = useMemo(() => composer.forms(), [composer])
  const { edit } = useActions(messageStore)
  const { echo } = useActions(symbolKeyboardStore)

  function choose(choice: FormChoice) {
    edit(choice.edit)
    echo(choice.text)
    onClose()
  }

  return (
    <Dialog full title={t('forms.key')} onClose={onClose}>
      <Pager
        items={choices}
        keyOf={({ form, text }) => `${form} ${text}`}
        cell={{ width: 150, height: 128 }}
        sizing="filling"
        renderItem={(choice) => <Choice {...choice} onSelect={() => choose(choice)} />}
        footer={<BackButton onSelect={onClose} />}
      />
    </Dialog>
  )
}

function Choice({ form, text, tileId, onSelect }: FormChoice & { onSelect(): void }) {
  const { t } = useTranslation('symbols')
  const [box, measured] = useBox()
  const own = useAppStore(symbolStore, ({ library }) => library.tile(tileId ?? '')?.picture)
  const pictures = form === 'plural' ? [own, own, own] : [own, form && SIGNS[form]]
  const size = box && Math.floor(Math.min(box.height, (box.width * 0.85) / pictures.length))
  const name = t(`forms.names.${form ?? 'usual'}`)
  return (
    <Tile
      label={text}
      detail={name}
      picture={pictures[1] ?? own}
      onSelect={onSelect}
      className="flex-1 p-1.5 tablet:p-3">
      <View {...measured} className="flex-[3]">
        <Row className="absolute inset-0 items-end justify-center gap-0.5">
          {pictures.map((picture, at) =>
            picture && size ? <SymbolPicture key={at} {...{ picture, size }} /> : null
          )}
        </Row>
      </View>
      <FitText fill grows centred variant="title" className="flex-[2]">
        {text}
      </FitText>
      <Text variant="caption" numberOfLines={1} className="text-center">
        {name}
      </Text>
    </Tile>
  )
}

import { useContext, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LayerContext } from '@/components/access/scan-group'
import { MessageView } from '@/components/keyboard/message-view'
import { useCorrections, useDoubts } from '@/components/prediction/use-spelling'
import { FitText } from '@/components/ui/fit-text'
import { Text, useTextSize } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import type { Size, WritingPad as Pad } from '@/lib/access/scene'
import type { Writing } from '@/lib/eyes/pages/surfaces'
import { writingLayout, type ZoneLayout } from '@/lib/eyes/zones'
import { fixStep } from '@/lib/message/doubts'
import type { PlacedWord } from '@/lib/message/words'
import { accessStore } from '@/lib/stores/access'
import { eyesStore } from '@/lib/stores/eyes'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { ZoneLayoutContext } from './eyes-frame'
import { placed } from './placed'
import { Arrow } from './zone-card'

type WritingPadProps = Pick<Pad, 'message' | 'edit'> & { names?: string[]; checked?: boolean }

/** Lets the eyes write in a message. Put it last in a page, which it covers while they do. */
export function WritingPad(pad: WritingPadProps) {
  const layout = useContext(ZoneLayoutContext)
  return layout && <LentPad {...pad} layout={layout} />
}

function LentPad({
  message,
  edit,
  names,
  checked,
  layout,
}: WritingPadProps & { layout: ZoneLayout }) {
  const layer = useContext(LayerContext)
  const registry = useAppStore(accessStore, (access) => access.registry)
  const writing = useAppStore(eyesStore, ({ view }) => view?.writing)
  const { target, gutter } = useLook()
  const doubts = useDoubts(message, names, checked)
  const corrections = useCorrections(message)
  useLayoutEffect(() => {
    const spelling = { doubts, corrections }
    if (layer !== null) return registry.lendPad({ message, edit, spelling }, layer)
  }, [registry, layer, message, edit, doubts, corrections])
  if (!writing) return null

  return (
    <View
      testID="floating"
      onStartShouldSetResponder={() => true}
      className="absolute inset-x-0 bottom-0 bg-page px-2 pt-gutter tablet:px-3"
      style={{ top: target + gutter }}>
      <Desk {...{ message, doubts, writing, layout }} />
    </View>
  )
}

type DeskProps = Pick<Pad, 'message'> & {
  doubts: PlacedWord[]
  writing: Writing
  layout: ZoneLayout
}

function Desk({ message, doubts, writing, layout }: DeskProps) {
  const { t } = useTranslation(['eyes', 'common'])
  const { gutter } = useLook()
  const wordSize = useTextSize('display')
  const [box, measured] = useBox()
  const { words, slots, groups, inMenu } = writing
  const canFix = fixStep(message, doubts)?.name === 'fix'
  const places = box && writingLayout(box, slots, gutter)

  return (
    <View {...measured} className="flex-1">
      {places && (
        <>
          {/* The message under this is the one that screen readers are given. */}
          <View aria-hidden style={placed(places.message)}>
            <MessageView
              label={t('common:message')}
              message={message}
              doubts={doubts}
              className="flex-1"
            />
          </View>
          <View style={placed(places.letters)}>
            {!writing.correcting && <LetterTrail groups={groups} box={places.letters} />}
          </View>
          {places.words.map((rect, place) => (
            <View
              key={place}
              testID="offered-word"
              style={placed(rect)}
              className={cn(
                'flex-row items-center rounded-xl border px-2',
                words[place] ? 'border-accent bg-accent-tint' : 'border-dashed border-divider'
              )}>
              <FitText fill centred variant="heading" size={wordSize}>
                {words[place] ?? ''}
              </FitText>
              <WordArrow word={words[place]} layout={layout} />
            </View>
          ))}
          <View style={placed(places.help)}>
            <FitText fill centred variant="body" tone="muted">
              {inMenu
                ? ''
                : helpFor(writing, canFix)
                    .map((line) => t(`writing.${line}`))
                    .join('\n')}
            </FitText>
          </View>
        </>
      )}
    </View>
  )
}

/** The way to a word that has a zone, so that it need not be found again among the cards. */
function WordArrow({ word, layout }: { word: string | undefined; layout: ZoneLayout }) {
  const { tablet } = useLook()
  const zone = useAppStore(eyesStore, ({ view }) =>
    view?.page.findIndex(
      (choice) => choice?.effect?.type === 'edit' && choice.kind === 'word' && choice.label === word
    )
  )
  const card = layout.cards[zone ?? -1]
  if (!card) return null
  return (
    <View className="absolute right-1 top-1 tablet:right-2 tablet:top-2">
      <Arrow degrees={card.arrow} side={tablet ? 36 : 22} />
    </View>
  )
}

/** The group of each letter so far, and an empty place for the next. */
function LetterTrail({ groups, box }: { groups: string[]; box: Size }) {
  const height = Math.min(box.height, 52)
  const chip = { width: height * 1.15, height: height * 0.8 }
  const room = Math.floor(box.width / (chip.width + 4)) - 1
  return (
    <View testID="letter-trail" className="flex-1 flex-row items-center justify-center gap-1">
      {groups.slice(-room).map((group, place) => (
        <View
          key={place}
          style={chip}
          className="items-center justify-center rounded-lg bg-function">
          <Text variant="heading" size={height * 0.36}>
            {`${group[0]}–${group.at(-1)}`}
          </Text>
        </View>
      ))}
      <View style={chip} className="rounded-lg border border-dashed border-edge" />
    </View>
  )
}

function helpFor({ spelling, correcting, groups, words, haveZones }: Writing, canFix: boolean) {
  const pick = haveZones ? 'pickAtOnce' : 'pick'
  if (correcting) return ['correcting'] as const
  if (spelling) return ['spelling'] as const
  if (groups.length === 0) return [canFix ? 'fix' : 'start', pick] as const
  return [words.length === 0 ? 'none' : pick] as const
}

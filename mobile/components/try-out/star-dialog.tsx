import Check from 'lucide-react-native/icons/check'
import Dot from 'lucide-react-native/icons/dot'
import Star from 'lucide-react-native/icons/star'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { FingerSurface } from '@/components/access/touch-surface'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EvenGrid } from '@/components/ui/even-grid'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { wayOf } from '@/lib/access/way'
import { profileStore } from '@/lib/stores/profile'
import { tryOutStore } from '@/lib/stores/try-out'
import {
  type Course,
  EDGE_PLACES,
  GRID_PLACES,
  GRID_SIDE,
  hasGrid,
  STARS,
} from '@/lib/try-out/course'
import { NO_STAR, STAR } from '@/lib/try-out/meter'
import { useActions, useAppStore } from '@/lib/use-app'

/** The try-out hears of each selection from the access store. */
const KEY = { iconOnly: true, onSelect() {} }

type BoardProps = { index: number; instruction: string; progress: string }

export function StarDialog({ course }: { course: Course }) {
  const { t } = useTranslation('setup')
  const { width } = useWindowDimensions()
  const { close, restartStar } = useActions(tryOutStore)
  const index = useAppStore(tryOutStore, ({ attempts }) => Math.min(attempts.length, STARS - 1))
  const way = useAppStore(profileStore, ({ profile }) => wayOf(profile))
  // A turn of the phone moves the star.
  useEffect(() => restartStar(), [restartStar, width])

  const board = {
    index,
    instruction: t(`tryOut.how.${way}`),
    progress: t('tryOut.progress', { star: index + 1, stars: STARS }),
  }
  return (
    <Dialog
      full
      title={t('tryOut.label')}
      headline={hasGrid(course) ? undefined : <View />}
      onClose={close}>
      {course === 'touching' && <FingerSurface />}
      {hasGrid(course) ? <GridBoard {...board} /> : <EdgeBoard {...board} />}
    </Dialog>
  )
}

function GridBoard({ index, instruction, progress }: BoardProps) {
  const { t } = useTranslation('access')
  const size = useLook().tablet ? 72 : 40
  return (
    <>
      <FitText variant="heading" lines={2} className="mx-1 h-14 tablet:h-20">
        {instruction}
      </FitText>
      <ScanGroup oneByOne>
        <EvenGrid columns={GRID_SIDE}>
          {Array.from({ length: GRID_SIDE ** 2 }, (_, place) => (
            <GridKey
              key={place}
              emptyLabel={t('trial.empty', { number: place + 1 })}
              isStar={place === GRID_PLACES[index]}
              size={size}
            />
          ))}
        </EvenGrid>
      </ScanGroup>
      <Row className="items-center">
        <Skip className="flex-1" />
        <FitText variant="heading" centred className="flex-[2]">
          {progress}
        </FitText>
      </Row>
    </>
  )
}

/** One key for both faces, so that the highlight stays where it is as the star moves on. */
function GridKey({
  emptyLabel,
  isStar,
  size,
}: {
  emptyLabel: string
  isStar: boolean
  size: number
}) {
  const star = useStarFace()
  const face = isStar ? star : { label: emptyLabel, icon: Dot, meaning: NO_STAR }
  return <Button {...KEY} {...face} textSize={size} className="flex-1" />
}

function EdgeBoard({ index, instruction, progress }: BoardProps) {
  const side = useLook().tablet ? 96 : 56
  const [box, measured] = useBox()
  const star = useStarFace()
  const { x, y } = EDGE_PLACES[index]
  return (
    <View
      {...measured}
      pointerEvents="box-none"
      className="absolute inset-x-2 inset-y-gutter tablet:inset-x-3">
      <View className="pointer-events-none flex-1 items-center justify-center gap-3 px-16 tablet:px-32">
        <FitText variant="title" lines={5} centred>
          {instruction}
        </FitText>
        <Text tone="muted">{progress}</Text>
      </View>
      {box && (
        <View
          className="pointer-events-none absolute"
          style={{ left: x * (box.width - side), top: y * (box.height - side) }}>
          <Button {...KEY} {...star} textSize={side * 0.55} style={{ width: side, height: side }} />
        </View>
      )}
      <Skip className="absolute bottom-0 left-0 w-28 tablet:w-48" />
    </View>
  )
}

function useStarFace() {
  const { t } = useTranslation('setup')
  const outcome = useAppStore(tryOutStore, (tryOut) => tryOut.outcome)
  return {
    label: t('tryOut.star'),
    meaning: STAR,
    icon: outcome === 'hit' ? Check : Star,
    variant: outcome ? 'tinted' : 'primary',
  } satisfies Partial<ButtonProps>
}

function Skip({ className }: { className: string }) {
  const { t } = useTranslation('setup')
  const { close } = useActions(tryOutStore)
  return (
    <ScanGroup order="actions">
      <Button
        label={t('tryOut.skip')}
        variant="plain"
        deliberate
        plainTap
        onSelect={close}
        className={className}
      />
    </ScanGroup>
  )
}

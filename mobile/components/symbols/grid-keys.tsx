import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import { type GridKey, type KeyboardView, MOVES } from '@/lib/symbols/keyboard'
import { type Area, TILE_GAP } from '@/lib/symbols/screens'
import { useActions, useAppStore } from '@/lib/use-app'
import { FindWordDialog } from './find-word-dialog'
import { FormsKey } from './forms-key'
import { PictureKey } from './symbol-tile'
import { usePageAhead } from './use-page-ahead'

const FACES = {
  start: { label: 'grid.start', picture: 'drawing:start' },
  topics: { label: 'grid.topics', picture: 'drawing:topics' },
  back: { label: 'common:back', picture: 'drawing:go-back' },
  next: { label: 'common:next', picture: 'drawing:next-screen' },
  delete: { label: 'grid.delete', picture: 'drawing:rub-out' },
  find: { label: 'find.key', picture: 'emoji:1F50D' },
} as const

export function GridKeys({ keys, frame, idle, index, count }: KeyboardView) {
  const { t } = useTranslation(['symbols', 'common'])
  if (keys.length === 0) return null
  const { key, keyColumns, keyGap } = frame
  const position = t('common:pageOf', { page: index + 1, pages: count })

  return (
    <ScanGroup order="actions" oneRow name={t('grid.keys')}>
      {/* One flat list, so that a turn of the phone closes no key's dialog. */}
      <View className="flex-1">
        {keys.map((name, at) => (
          <View
            key={name}
            className="absolute"
            style={{
              left: (at % keyColumns) * (key.width + keyGap),
              top: Math.floor(at / keyColumns) * (key.height + TILE_GAP),
            }}>
            <Key
              {...key}
              name={name}
              disabled={idle[name]}
              detail={name === 'next' ? position : undefined}
            />
          </View>
        ))}
      </View>
    </ScanGroup>
  )
}

type KeyProps = Area & { name: GridKey; disabled?: boolean; detail?: string }

/** Memoised, so that a new page draws only its tiles. */
const Key = memo(function Key({ name, width, height, ...state }: KeyProps) {
  const { t } = useTranslation(['symbols', 'common'])
  const { move, deleteLast } = useActions(symbolKeyboardStore)
  const pointedAt = useAppStore(symbolKeyboardStore, ({ route }) => route.at(0) === name)
  const prepare = usePageAhead(MOVES.find((one) => one === name))
  const cell = { width, height }
  if (name === 'forms') return <FormsKey cell={cell} />
  if (name === 'find') return <FindKey cell={cell} />
  return (
    <PictureKey
      {...state}
      variant="function"
      cell={cell}
      label={t(FACES[name].label)}
      picture={FACES[name].picture}
      pointedAt={pointedAt}
      prepare={prepare}
      repeats={name === 'next' || name === 'delete'}
      onSelect={name === 'delete' ? deleteLast : () => move(name)}
    />
  )
})

function FindKey({ cell }: { cell: Area }) {
  const { t } = useTranslation(['symbols', 'common'])
  const { showWayTo } = useActions(symbolKeyboardStore)
  const guiding = useAppStore(symbolKeyboardStore, ({ route }) => route.length > 0)
  const [asking, setAsking] = useState(false)
  return (
    <>
      <PictureKey
        variant="function"
        cell={cell}
        label={t(guiding ? 'find.stopShort' : 'find.keyShort')}
        name={t(guiding ? 'find.stop' : FACES.find.label)}
        picture={guiding ? 'emoji:274C' : FACES.find.picture}
        onSelect={() => (guiding ? showWayTo(null) : setAsking(true))}
      />
      {asking && <FindWordDialog onClose={() => setAsking(false)} />}
    </>
  )
}

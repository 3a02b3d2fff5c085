import CircleCheck from 'lucide-react-native/icons/circle-check'
import Dot from 'lucide-react-native/icons/dot'
import { View } from 'react-native'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { Icon } from '@/components/ui/icon'
import { Text, type TextProps } from '@/components/ui/text'
import { ToneContext, useLook } from '@/components/ui/use-look'
import type { Size } from '@/lib/access/scene'
import { type Choice, labelsOf } from '@/lib/eyes/pages/choice'
import { cn } from '@/lib/utils/cn'
import { fittingSize, linesIn, type TextBox, widthInEms } from '@/lib/utils/text-fit'
import { SIGNS } from './signs'
import { usePicture } from './use-picture'

const LARGEST = { letters: 40, word: 32, label: 22, member: 17, detail: 12, icon: 30 }
const TABLET_GROWTH = 1.6
const GAP = 4
const BESIDE_ART = 7
const LEAST_CELL = { text: { width: 76, height: 21 }, picture: { width: 40, height: 44 } }

type ChoiceFaceProps = { choice: Choice; box: Size; large?: boolean }

/** It is told its size, so that a new page of cards draws in one pass. */
export function ChoiceFace({ choice, box, large }: ChoiceFaceProps) {
  const { tablet, textScale } = useLook()
  const growth = (tablet ? TABLET_GROWTH : 1) * textScale
  const { kind, sign, chosen, members } = choice
  const picture = usePicture(choice)
  const icon = chosen ? CircleCheck : (choice.icon ?? (sign && SIGNS[sign]))
  const label = kind === 'letters' ? inRows([...choice.label], box) : choice.label
  const detail = large ? (choice.detail ?? labelsOf(members ?? []).join(' · ')) : ''

  const detailHeight = detail ? Math.min(box.height * 0.36, 46 * growth) : 0
  const { width } = box
  const height = box.height - detailHeight
  const beside = width > 2.3 * height
  const artRoom = beside ? height : Math.min(width, height * (picture ? 0.68 : 0.42))
  const iconSize = Math.min(artRoom, LARGEST.icon * growth * (large ? 1 : 0.6))
  const art = picture ? artRoom : icon ? iconSize : 0
  const taken = art && art + BESIDE_ART * growth
  const room = beside ? { width: width - taken, height } : { width, height: height - art }

  // The trial's empty keys have names for screen readers, and nothing for the eyes to read.
  if (icon === Dot) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon shape={Dot} size={LARGEST.icon} tone="muted" />
      </View>
    )
  }

  return (
    <View className="flex-1 items-center justify-center">
      <View
        className={cn('max-w-full items-center', beside && 'flex-row')}
        style={{ columnGap: BESIDE_ART * growth }}>
        {picture ? (
          <SymbolPicture picture={picture} size={Math.floor(art)} />
        ) : (
          icon && <Icon shape={icon} size={Math.floor(art)} />
        )}
        <Fitted
          variant={large || choice.emphasis ? 'heading' : 'label'}
          box={room}
          largest={LARGEST[large ? (kind ?? 'label') : 'member'] * growth}>
          {label}
        </Fitted>
      </View>
      {detail ? (
        <Fitted aria-hidden box={{ width, height: detailHeight }} largest={LARGEST.detail * growth}>
          {detail}
        </Fitted>
      ) : null}
    </View>
  )
}

/** As many of a group's members as can be read. Those left out lie between the ones shown. */
export function GroupFace({ members, box }: { members: Choice[]; box: Size }) {
  const letters = members.filter(({ kind }) => kind === 'letters')
  if (letters.length > members.length / 2) {
    const others = members.filter((member) => !letters.includes(member))
    const [label, detail] = [labelsOf(letters).join(''), labelsOf(others).join(' · ')]
    return <ChoiceFace choice={{ ...letters[0], label, detail }} box={box} large />
  }

  const { columns, rows } = gridFor(members, box)
  const cell = { width: Math.floor(box.width / columns), height: Math.floor(box.height / rows) }
  const inner = { width: cell.width - GAP, height: cell.height }
  const gap: Choice = { key: 'gap', label: '…' }
  const shown =
    members.length > columns * rows
      ? [...members.slice(0, Math.max(1, columns * rows - 2)), gap, ...members.slice(-1)]
      : members

  return (
    <View aria-hidden className="flex-1 flex-row flex-wrap content-center justify-center">
      {shown.slice(0, columns * rows).map((member) => (
        <View key={member.key} style={cell}>
          <ToneContext value={toneOf(member)}>
            <ChoiceFace choice={{ ...member, detail: '' }} box={inner} large={shown.length < 3} />
          </ToneContext>
        </View>
      ))}
    </View>
  )
}

function Fitted(props: TextProps & { children: string; box: TextBox; largest: number }) {
  const { box, largest, ...text } = props
  const size = fittingSize(text.children, { ...box, width: box.width / 1.05 }, largest)
  const lines = Math.max(1, linesIn(box, size))
  return (
    <Text {...text} size={size} numberOfLines={lines} className="max-w-full shrink text-center" />
  )
}

/** The grid in which the members are drawn largest. */
function gridFor(members: Choice[], { width, height }: Size) {
  const pictured = members.some(({ picture }) => picture)
  const least = LEAST_CELL[pictured ? 'picture' : 'text']
  const shape = pictured ? 1 : Math.min(8, 1 + Math.max(...labelsOf(members).map(widthInEms)))
  const mostRows = Math.max(1, Math.floor(height / least.height))
  const grids = Array.from({ length: Math.max(1, Math.floor(width / least.width)) }, (_, at) => {
    const columns = at + 1
    const rows = Math.min(mostRows, Math.ceil(members.length / columns))
    const holds = Math.min(members.length, columns * rows)
    return { columns, rows, holds, side: Math.min(width / columns / shape, height / rows) }
  })
  return grids.sort((a, b) => b.holds - a.holds || b.side - a.side)[0]
}

function inRows(letters: string[], { width, height }: Size) {
  const rows = Math.max(1, Math.round(Math.sqrt((letters.length * height) / width / 1.3)))
  const columns = Math.ceil(letters.length / rows)
  return letters.map((letter, at) => (at === 0 ? '' : at % columns ? ' ' : '\n') + letter).join('')
}

function toneOf({ emphasis, chosen }: Choice) {
  return emphasis === 'alert' ? 'alert' : emphasis || chosen ? 'accent' : 'ink'
}

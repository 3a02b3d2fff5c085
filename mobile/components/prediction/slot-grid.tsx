import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Column, Row } from '@/components/ui/row'
import { wordRowShape } from '@/lib/keyboard/suggestion-height'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'

type SlotGridProps = {
  label: string
  /** What stands in a place, with that as its `key`. */
  renderSlot(place: number): ReactNode
  /** Lies over the whole row, in place of the slots. */
  cover?: ReactNode
}

/** The places of the suggestion row. They are the same whatever fills them. */
export function SlotGrid({ label, renderSlot, cover }: SlotGridProps) {
  const { slots, lines, height } = useRowShape()
  const columns = slots / lines
  const slot = (place: number) =>
    renderSlot(place) ?? <View key={place} className="flex-1 rounded-xl border border-divider" />

  return (
    <Column role="group" aria-label={label}>
      {Array.from({ length: lines }, (_, line) => (
        <Row key={line} style={{ height }}>
          {!cover && Array.from({ length: columns }, (_, column) => slot(line * columns + column))}
        </Row>
      ))}
      {cover}
    </Column>
  )
}

export function useRowShape() {
  const { width, height } = useWindowDimensions()
  return useAppStore(profileStore, ({ profile }) => wordRowShape(profile, width, height))
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { PickDialog } from '@/components/ui/pick-dialog'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'

/** Null stands for every room. */
type RoomChipsProps = { rooms: string[]; room: string | null; onChange(room: string | null): void }

export function RoomChips({ rooms, room, onChange }: RoomChipsProps) {
  const { t } = useTranslation('home')
  const { wide } = useLook()
  const places = Math.floor(useWindowDimensions().width / (wide ? 135 : 88))
  const [picking, setPicking] = useState(false)

  const every = [
    { value: null, label: t('allRooms') },
    ...rooms.map((value) => ({ value, label: value || t('noRoom') })),
  ]
  const shown = every.length > places ? every.slice(0, places - 1) : [...every]
  const chosen = every.find(({ value }) => value === room)
  if (chosen && !shown.includes(chosen)) shown.splice(-1, 1, chosen)

  return (
    <Row>
      <View style={{ flex: shown.length }}>
        <Chips<string | null> label={t('rooms')} options={shown} value={room} onChange={onChange} />
      </View>
      {every.length > places && (
        <Button label={t('moreRooms')} onSelect={() => setPicking(true)} className="flex-1" />
      )}
      {picking && (
        <PickDialog
          title={t('rooms')}
          options={every.map(({ value, label }, index) => ({
            id: String(index),
            label,
            onSelect: () => onChange(value),
          }))}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  )
}

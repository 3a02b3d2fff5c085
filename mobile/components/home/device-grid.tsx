import type { Device } from '@glancewell/core/contract/home'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { PageControls } from '@/components/ui/page-controls'
import { Column, Row } from '@/components/ui/row'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { pageRooms } from '@/lib/home/room-pages'
import { bedStore } from '@/lib/stores/bed'
import { useAppStore } from '@/lib/use-app'
import { BedStop } from './bed-stop'
import { DeviceTile } from './device-tile'

const PHONE = { width: 150, height: 118, heading: 20 }
const TABLET = { width: 230, height: 162, heading: 26 }
const MOST_GROWTH = 1.35

type DeviceGridProps = { devices: Device[]; onOpen(endpointId: string): void }

export function DeviceGrid({ devices, onOpen }: DeviceGridProps) {
  const { t } = useTranslation('home')
  const { gutter, target, tablet, textScale } = useLook()
  const [box, measured] = useBox()
  const [wanted, setPage] = useState(0)
  const stoppableId = useAppStore(bedStore, (bed) => bed.stoppableId)

  const least = tablet ? TABLET : PHONE
  const across = (box?.width ?? 0) + gutter
  const grid = {
    columns: Math.max(1, Math.floor(across / (least.width + gutter))),
    height: (box?.height ?? 0) - target,
    rowHeight: least.height * textScale + gutter,
    headingHeight: least.heading * textScale + gutter,
  }
  const pages = box ? pageRooms(devices, grid) : []
  const page = Math.min(wanted, pages.length - 1)
  const sections = pages[page] ?? []
  const share =
    (grid.height - sections.length * grid.headingHeight) /
    sections.flatMap(({ rows }) => rows).length
  const cell = {
    width: across / grid.columns - gutter,
    height: Math.min(share, grid.rowHeight * MOST_GROWTH) - gutter,
  }

  return (
    <View {...measured} className="flex-1">
      <Column className="flex-1">
        {sections.map(({ room, rows }) => (
          <Fragment key={room}>
            <View className="justify-end px-1" style={{ height: grid.headingHeight - gutter }}>
              <FitText role="heading" variant="heading" tone="muted" size={tablet ? 17 : 13}>
                {room || t('noRoom')}
              </FitText>
            </View>
            {rows.map((row) => (
              <Row key={row[0].endpointId}>
                {row.map((device) => (
                  <View key={device.endpointId} style={cell}>
                    <DeviceTile device={device} onOpen={onOpen} />
                  </View>
                ))}
              </Row>
            ))}
          </Fragment>
        ))}
      </Column>
      <PageControls page={page} pages={pages.length} onChange={setPage}>
        {stoppableId && <BedStop endpointId={stoppableId} className="flex-[2]" />}
      </PageControls>
    </View>
  )
}

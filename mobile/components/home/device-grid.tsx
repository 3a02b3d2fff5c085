import type { Device } from '@glancewell/core/contract/home'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { PageControls } from '@/components/ui/page-controls'
import { Column, Row } from '@/components/ui/row'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { layOut, sectionsOf } from '@/lib/home/room-pages'
import { bedStore } from '@/lib/stores/bed'
import { useAppStore, useSetting } from '@/lib/use-app'
import { clamp } from '@/lib/utils/numbers'
import { BedStop } from './bed-stop'
import { DeviceTile } from './device-tile'

const PHONE = { width: 150, height: 118, heading: 20, mostGrowth: 1.35 }
const TABLET = { width: 210, height: 162, heading: 26, mostGrowth: 2.5 }

type DeviceGridProps = { devices: Device[]; onOpen(endpointId: string): void }

export function DeviceGrid({ devices, onOpen }: DeviceGridProps) {
  const { t } = useTranslation('home')
  const { gutter, target, tablet, textScale } = useLook()
  const [box, measured] = useBox()
  const [wanted, setPage] = useState(0)
  const stoppableId = useAppStore(bedStore, (bed) => bed.stoppableId)
  const [favouriteIds] = useSetting('starredDevices')

  const least = tablet ? TABLET : PHONE
  const across = (box?.width ?? 0) + gutter
  const grid = {
    columns: Math.max(1, Math.floor(across / (least.width + gutter))),
    height: (box?.height ?? 0) - target,
    rowHeight: least.height * textScale + gutter,
    headingHeight: least.heading * textScale + gutter,
  }
  const { columns, pages } = layOut(box ? sectionsOf(devices, favouriteIds) : [], grid)
  const page = Math.min(wanted, pages.length - 1)
  const rows = pages[page] ?? []
  const headings = rows.filter(({ headed }) => headed).length * grid.headingHeight
  const share = (grid.height - headings) / rows.length
  const cell = {
    width: across / columns - gutter,
    height: Math.min(share, grid.rowHeight * least.mostGrowth) - gutter,
  }
  const growth = clamp(
    Math.min(cell.width / least.width, cell.height / least.height / textScale),
    1,
    1.8
  )

  return (
    <View {...measured} className="flex-1">
      <Column className="flex-1">
        {rows.map(({ headed, parts }) => (
          <Row key={parts[0].devices[0].endpointId}>
            {parts.map(({ room, devices }) => (
              <Column
                key={devices[0].endpointId}
                style={{ width: (cell.width + gutter) * devices.length - gutter }}>
                {headed && (
                  <View
                    className="justify-end px-1"
                    style={{ height: grid.headingHeight - gutter }}>
                    <FitText role="heading" variant="heading" tone="muted" size={tablet ? 17 : 13}>
                      {room === null ? t('favourites') : room || t('noRoom')}
                    </FitText>
                  </View>
                )}
                <Row>
                  {devices.map((device) => (
                    <View key={device.endpointId} style={cell}>
                      <DeviceTile device={device} growth={growth} onOpen={onOpen} />
                    </View>
                  ))}
                </Row>
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      <PageControls page={page} pages={pages.length} onChange={setPage}>
        {stoppableId && <BedStop endpointId={stoppableId} className="flex-[2]" />}
      </PageControls>
    </View>
  )
}

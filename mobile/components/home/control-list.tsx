import {
  type Action,
  LEVEL_ACTIONS,
  type RemoteKey,
  type ToggleAction,
  WHITES,
} from '@glancewell/core/contract/home'
import { SendsContext } from '@/components/access/scan-group'
import { inRows } from '@/lib/utils/paginate'
import { BlindControl } from './blind-control'
import { ColourControl } from './colour-control'
import { KeyRow, RunControl } from './press-controls'
import { type ControlProps, LevelControl, SourceControl, ToggleControl } from './setting-controls'
import { TemperatureControl } from './temperature-control'

const SOURCES_A_ROW = 3
const HUES_A_ROW = 4

/** A device's controls as the children of a `PagedStack`, the most used first. */
export function controlsFor(props: ControlProps) {
  const { device } = props
  const { sources = [], colours = [], keys = [] } = device.state
  const has = (action: Action) => device.capabilities.includes(action)
  const toggles = (...actions: Exclude<ToggleAction, 'open'>[]) =>
    actions.filter(has).map((action) => <ToggleControl key={action} {...props} action={action} />)
  const keyRow = (...names: RemoteKey[]) =>
    names.some((name) => keys.includes(name)) && (
      <KeyRow key={names.join()} {...props} names={names} />
    )
  const colourRows = [
    colours.slice(0, WHITES.length),
    ...inRows(colours.slice(WHITES.length), HUES_A_ROW),
  ]

  const controls = [
    has('run') && <RunControl key="run" {...props} />,
    has('open') && <BlindControl key="open" {...props} />,
    has('temperature') && <TemperatureControl key="temperature" {...props} />,
    toggles('power'),
    LEVEL_ACTIONS.filter(has).map((action) => (
      <LevelControl key={action} {...props} action={action} />
    )),
    !has('volume') && keyRow('volume_down', 'volume_up', 'mute'),
    toggles('mute', 'play', 'oscillate'),
    keyRow('previous', 'pause', 'play', 'next'),
    has('colour') &&
      colourRows.map((row, index) => <ColourControl key={index} device={device} colours={row} />),
    has('source') &&
      inRows(sources, SOURCES_A_ROW).map((row, index) => (
        <SourceControl key={index} device={device} sources={row} />
      )),
  ]
  return controls.flat().map(
    (control) =>
      control && (
        <SendsContext key={control.key} value>
          {control}
        </SendsContext>
      )
  )
}

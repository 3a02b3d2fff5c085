import type { Setting } from '@glancewell/core/contract/home'
import { BLIND_CONTROLS } from './blinds'
import { level, power, type Control, type Controls } from './control'
import { domainOf, supports, toPercent, type Entity } from './entity'
import { LIGHT_CONTROLS } from './lights'
import type { HomeView } from './mirror'
import { PLAYER_CONTROLS } from './players'
import { THERMOSTAT_CONTROLS } from './thermostats'

const FAN = { speed: 1, oscillate: 2 }

const FAN_CONTROLS: Controls = {
  power,
  speed: level(
    {
      offered: (fan) => supports(fan, FAN.speed),
      read: ({ attributes }) => toPercent(attributes.percentage),
      choices: ({ attributes }) => ({ speedStep: attributes.percentage_step }),
      call: (percentage) => ['set_percentage', { percentage }],
    },
    { offAtZero: true }
  ),
  oscillate: {
    offered: (fan) => supports(fan, FAN.oscillate),
    read: ({ attributes }) => attributes.oscillating,
    call: (oscillating) => ['oscillate', { oscillating }],
  },
}

/** With the presses and the bed's calls, these are the only services that a command can reach. */
const CONTROLS = new Map(
  Object.entries<Controls>({
    switch: { power },
    light: LIGHT_CONTROLS,
    fan: FAN_CONTROLS,
    media_player: PLAYER_CONTROLS,
    cover: BLIND_CONTROLS,
    climate: THERMOSTAT_CONTROLS,
  }).map(([domain, controls]) => [
    domain,
    Object.entries(controls) as [Setting['action'], Control][],
  ])
)

export function controlsOf(home: HomeView, entity: Entity) {
  const all = CONTROLS.get(domainOf(entity.entity_id)) ?? []
  return new Map(all.filter(([, control]) => control.offered?.(entity, home) ?? true))
}

import type { Device } from '@glancewell/core/contract/home'
import { AssistantError, type Household, type Hub, type OutboundAgents } from '../types'
import { askOwnAgent } from './agent'
import { beginSignIn, finishSignIn, revokeAccess } from './auth'
import { createBedDriver } from './bed-driver'
import { describeBed, findBeds } from './beds'
import { createConnections } from './connections'
import { converse } from './conversation'
import { deadlineOf, fromNow, REPLY_LIMIT_MS, settleBy } from './deadline'
import { changeDevice, findDevice } from './devices'
import { readWeather } from './weather'

const { compare } = new Intl.Collator('en', { numeric: true })

export function createHomeAssistant(agents: OutboundAgents): Hub {
  const connections = createConnections(agents)
  const bedDriver = createBedDriver(connections.reach)
  const reach = (household: Household, deadline: number) =>
    settleBy(deadline, connections.reach(household), 'home_unreachable')

  return {
    beginSignIn: (request) => beginSignIn(agents, request),
    finishSignIn: (pending, code) => finishSignIn(agents, pending, code),

    async listDevices(household) {
      const home = await reach(household, fromNow(REPLY_LIMIT_MS))
      const devices = [...home.entities.keys()].flatMap((id) => findDevice(home, id) ?? [])
      return [...devices, ...findBeds(home).map((bed) => describeBed(home, bed))].sort(byPlace)
    },

    async command(household, command, context) {
      const deadline = deadlineOf(context)
      const home = await reach(household, deadline)
      const { endpointId } = command
      const bed = findBeds(home).find((each) => each.endpointId === endpointId)
      if (!bed && command.value !== null) return changeDevice(home, command, context)
      if (!bed && !findDevice(home, endpointId)) throw new AssistantError('device_not_found')
      if (!bed || command.value !== null) throw new AssistantError('unsupported_command')

      const site = { household, home, bed }
      if (command.action === 'stop') return describeBed(await bedDriver.stop(site, deadline), bed)
      await bedDriver.step(site, command.action, context)
      return describeBed(home, bed)
    },

    async converse(household, text, context) {
      return converse(await reach(household, deadlineOf(context)), text, context)
    },

    async tell(household, topic, context) {
      const home = await reach(household, deadlineOf(context))
      return topic === 'weather'
        ? readWeather(home, context)
        : askOwnAgent(home.socket, topic, context)
    },

    async revoke(household) {
      await bedDriver.stopSteps(household)
      connections.drop(household)
      await revokeAccess(agents, household.credentials)
    },

    async close() {
      await bedDriver.close()
      connections.dropAll()
    },
  }
}

function byPlace(a: Device, b: Device) {
  return Number(!a.room) - Number(!b.room) || compare(a.room, b.room) || compare(a.name, b.name)
}

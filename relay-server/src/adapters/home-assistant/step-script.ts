import { z } from 'zod'
import { AssistantError } from '../types'
import { isAvailable, type Entity } from './entity'
import type { Home } from './home'
import type { HomeView } from './mirror'
import type { Message } from './socket'

// The household adds the script from pages/assets/bed-step.yaml. It starts a motor and stops it
// again, so a step ends whatever becomes of the relay.
const NAME = 'glancewell_bed_step'
export const STEP_SCRIPT = `script.${NAME}`

const clockSchema = z.object({ response: z.object({ now: z.number().optional() }) })

export function hasStepScript(home: HomeView) {
  const script = home.entities.get(STEP_SCRIPT)
  return script !== undefined && isAvailable(script)
}

/** It makes one step at a time in the whole home, and does not say of which bed. */
export function isStepScriptRunning(home: HomeView) {
  return home.entities.get(STEP_SCRIPT)?.state === 'on'
}

/** A deadline in seconds on the home's own clock, erring early by the time that the answer took. */
export async function onHomeClock(home: Home, deadline: number) {
  const lateCall = {
    type: 'call_service',
    domain: 'script',
    service: NAME,
    service_data: { start_by: 0 },
    return_response: true,
  }
  const { now } = (await home.socket.read(lateCall, clockSchema, deadline)).response
  // A script that is already running answers nothing.
  if (now === undefined) throw new AssistantError('bed_moving')
  return now + (deadline - performance.now()) / 1000
}

/** Through `turn_on`, the run does not belong to our connection. */
export function stepScriptCall(motor: Entity, up: boolean, startBy: number): Message {
  return {
    type: 'call_service',
    domain: 'script',
    service: 'turn_on',
    target: { entity_id: STEP_SCRIPT },
    service_data: { variables: { motor: motor.entity_id, up, start_by: startBy } },
  }
}

import { BED_STEPS } from '@glancewell/core/bed-rules'
import { type Command, isBedStep, isPress } from '@glancewell/core/contract/home'
import type { Exchange } from '@/db/assistant-exchanges'
import { createWording } from '@/lib/requests/wording'
import { bedStore } from '@/lib/stores/bed'
import { type Ending, homeCommandStore } from '@/lib/stores/home-commands'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from '@/lib/stores/home-devices'
import type { App } from '../app'

/** `undone` are the commands that failed. All three are empty when everything was withdrawn. */
export type Result = Pick<Exchange, 'replyText' | 'failureReason'> & { undone: Command[] }

/** Sends commands as the Home tab does. `age` gives the time since they were asked for. */
export async function carryOut(app: App, commands: Command[], age: () => number): Promise<Result> {
  const bed = bedStore(app).getState()
  const { send } = homeCommandStore(app).getState()
  const bedReply = replyAboutBed(app, commands)
  const latest = new Map<string, Promise<Ending>>()

  async function sendOne(command: Command): Promise<Ending> {
    const { endpointId } = command
    if (command.action === 'stop') return (await bed.stop(endpointId)) ?? 'done'
    if (command.value === null) return (await bed.step(endpointId, command.action, age)) ?? 'done'
    const earlier = latest.get(endpointId)
    // A press waits for its player to come on, but never behind a queue.
    if (earlier && isPress(command)) {
      const ending = await earlier
      if (ending !== 'done') return ending
      if (age() > COMMAND_TIMEOUT_MS) return 'unreachable'
    }
    return send(command, { quiet: true })
  }

  const endings = commands.map((command) => {
    const ending = sendOne(command)
    latest.set(command.endpointId, ending)
    return ending
  })
  const result = resultOf(app, commands, await Promise.all(endings))
  return bedReply && !result.failureReason ? { ...result, replyText: bedReply() } : result
}

/** Follows what was under way when the app last closed. Nothing is sent a second time. */
export async function followResumed(app: App, commands: Command[]): Promise<Result> {
  const { endingOfResumed } = homeCommandStore(app).getState()
  const endings = commands.map(async (command): Promise<Ending> => {
    if (command.action === 'stop') return 'bedNotStopped'
    if (isBedStep(command.action)) return 'bedMayHaveMoved'
    return (await endingOfResumed(command)) ?? 'deviceSilent'
  })
  return resultOf(app, commands, await Promise.all(endings))
}

function resultOf(app: App, commands: Command[], endings: Ending[]): Result {
  const { t } = app.i18n
  const wording = createWording(app.i18n, homeDeviceStore(app).getState().allDevices, Date.now())
  const isFailure = (ending: Ending) => ending !== 'done' && ending !== 'withdrawn'
  const done = commands.filter((_, index) => endings[index] === 'done')
  const undone = commands.filter((_, index) => isFailure(endings[index]))
  const sentences = [
    t('requests:done', { what: wording.commands(done) }),
    ...(undone.length > 0 ? [t('requests:notDone', { what: wording.commands(undone) })] : []),
  ]
  return {
    replyText: done.length > 0 ? sentences.join(' ') : null,
    failureReason: endings.find(isFailure) ?? null,
    undone,
  }
}

/** A bed has its own replies, and whether it was at its end is known only once it has answered. */
function replyAboutBed(app: App, commands: Command[]) {
  const [{ endpointId, action }] = commands
  if (commands.every((command) => command.action === 'stop'))
    return () => app.i18n.t('requests:bed.stop')
  if (!isBedStep(action)) return undefined
  const { end, up } = BED_STEPS[action]
  function isAtLimit() {
    const bed = homeDeviceStore(app)
      .getState()
      .devices.find((each) => each.endpointId === endpointId)
    return bed?.state[end] === (up ? 100 : 0) && !bed.state.moving
  }
  const wasAtLimit = isAtLimit()
  return () => app.i18n.t(`requests:bed.${wasAtLimit && isAtLimit() ? 'atLimit' : action}`)
}

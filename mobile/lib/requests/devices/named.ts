import { has } from '../tokens'
import { changesAnything, commandsFor } from './commands'
import { CLOSENESS, type Match } from './naming'
import {
  act,
  best,
  byRoom,
  each,
  isDimming,
  isLast,
  isPlainEnough,
  isPlug,
  locate,
  offer,
  type Options,
  prefer,
  type Request,
} from './targets'

export function ofNamed(request: Request): Options {
  const { tokens, naming, wish, context } = request
  const { pool, located } = locate(naming, tokens, context)
  const anyLight = has(tokens, 'light')
  const many = has(tokens, ['plural', 'all'])
  const changes = ({ device }: Match) => changesAnything(device, commandsFor(device, wish))

  const meant = anyLight ? pool : prefer(pool, ({ closeness }) => closeness >= CLOSENESS.part)
  const able = meant.filter(({ device }) => commandsFor(device, wish).length > 0)
  if (!located) return offer(many ? byRoom(able) : each(prefer(able, changes)), request)

  let chosen = many
    ? able
    : best(
        best(able, (match) => match.closeness),
        (match) => match.sameWords
      )
  // "Light off" means the lamp too, when the lamp is all that is on.
  if (anyLight && isDimming(wish) && !chosen.some(({ device }) => device.state.power)) {
    chosen = able.filter((match) => chosen.includes(match) || match.device.state.power)
  }
  if (!many && !anyLight && !chosen.some(isPlug)) {
    chosen = prefer(prefer(chosen, changes), ({ device }) => isLast(device, context))
  }
  if (chosen.length > 1 && !many && !anyLight) return offer(each(chosen), request)

  const isCertain = (match: Match) => {
    if (!naming.complete) return chosen.length === 1 && isOnlyOneHere(match, request)
    if (isPlug(match)) return !wish.faint && (anyLight || match.closeness === CLOSENESS.whole)
    if (wish.faint && !isPlainEnough(wish, match.device)) return false
    return match.ofKind || match.closeness === CLOSENESS.whole
  }
  return act(chosen, request, chosen.every(isCertain))
}

/** "Bedside lamp" is the room's one "Lamp". */
function isOnlyOneHere({ device, closeness }: Match, { naming, tokens, context }: Request) {
  const others = naming.matches.filter((match) => match.device.kind !== device.kind)
  const isPlain = closeness === CLOSENESS.whole && device.kind === 'light' && others.length === 0
  return (
    isPlain &&
    device.room === context.room &&
    !naming.namesPlace &&
    has(tokens, ['bedside', 'table', 'ceiling'])
  )
}

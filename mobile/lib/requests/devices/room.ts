import { hasQuestionMark } from '../mood'
import { besides, has, PADDING, type Token } from '../tokens'
import type { Understanding } from '../understanding'
import type { Context } from './home'
import { readNaming } from './naming'
import { prefer } from './targets'

/** "I am in the kitchen" changes the room, which otherwise takes a supporter. */
export function readRoom(tokens: Token[], { home }: Context): Understanding | undefined {
  if (!has(tokens, 'iAm') || hasQuestionMark(tokens)) return undefined
  const { matches, rest, namesPlace, namesDevice } = readNaming(tokens, home)
  if (!namesPlace || namesDevice || besides(rest, [...PADDING, 'iAm']).length > 0) return undefined
  const named = prefer(matches, ({ placeInFull }) => placeInFull)
  const [room, ...others] = new Set(named.map(({ device }) => device.room))
  return room && others.length === 0 ? { kind: 'room', room } : undefined
}

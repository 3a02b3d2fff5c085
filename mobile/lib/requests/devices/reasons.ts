import { readMood } from '../mood'
import { has, is, type Token } from '../tokens'
import type { Order } from '../understanding'
import { NOUNS } from '../words/meanings'
import { CHANGES } from './clauses'
import type { Context } from './home'
import { readOrders } from './orders'

/** As in "lamp off, I mean the fan". People do go to bed, and watch TV. */
const mayCorrect = (token: Token) =>
  is(token, NOUNS) && (!is(token, ['bed', 'tv']) || is(token.before, 'article'))

/**
 * "Dim the light so I can sleep", or "I have a headache, lights off". Only light and volume, which
 * are easily put back, are changed without reading the reason.
 */
export function readOrderWithReason(
  tokens: Token[],
  text: string,
  context: Context
): Order | undefined {
  const kept: Token[] = []
  const reason: Token[] = []
  let inReason = false
  for (const token of tokens) {
    // With nothing to end it, "I need more light" is the order itself.
    const startsSentence = token.before
      ? is(token.before, 'break')
      : has(tokens.slice(0, -1), ['break', 'therefore'])
    const tellsOfSelf = is(token, ['copula', 'subject']) || is(token.after, ['copula', 'iAm'])
    const runsOn = is(token, 'subject') && has(kept, CHANGES)
    if (is(token, ['because', 'iAm']) || (startsSentence && tellsOfSelf) || runsOn) inReason = true
    else if (is(token, ['break', 'therefore'])) inReason = false
    if (inReason) reason.push(token)
    else kept.push(token)
  }
  const mayMatter =
    reason.some(mayCorrect) || ['question', 'negated', 'later'].includes(readMood(reason))
  if (reason.length === 0 || mayMatter) return undefined

  const found = readOrders(kept, text, context)
  if (found?.kind !== 'command') return undefined
  const isLight = (id: string) =>
    context.devices.some(({ endpointId, kind }) => endpointId === id && kind === 'light')
  return found.commands.every(
    ({ endpointId, action }) => action === 'volume' || isLight(endpointId)
  )
    ? found
    : undefined
}

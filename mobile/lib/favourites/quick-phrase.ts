import { z } from 'zod'
import { countCharacters } from './phrase'

export const QUICK_LIMITS = { text: 100, replies: 6 } as const

/** A reply is listed too. */
export const SHOWN_AS = ['reply', 'listed', 'hidden'] as const

/** The built-in phrases that start as replies, in the order of their keys. */
export const FIRST_REPLIES = ['yes', 'no', 'wait', 'thanks', 'notThat']

/** A built-in phrase has a row only once it is changed. With no text, it follows the language. */
export const quickPhraseRowSchema = z.object({
  id: z.string().min(1),
  text: z.string().refine((text) => countCharacters(text) <= QUICK_LIMITS.text),
  shownAs: z.enum(SHOWN_AS),
  updatedAt: z.int(),
})

export type QuickPhraseRow = z.infer<typeof quickPhraseRowSchema>
export type QuickDraft = Pick<QuickPhraseRow, 'text' | 'shownAs'>

/** Only a built-in phrase has an `original` wording. */
export type QuickPhrase = QuickDraft & { id: string; original?: string }

/** The built-in phrases as the user has changed them, and then the user's own. */
export function quickPhrasesFrom(builtIn: Record<string, string>, rows: QuickPhraseRow[]) {
  const phrases = new Map<string, QuickPhrase>()
  for (const [id, text] of Object.entries(builtIn)) {
    const shownAs = FIRST_REPLIES.includes(id) ? 'reply' : 'listed'
    phrases.set(id, { id, text, shownAs, original: text })
  }
  for (const { id, shownAs, ...row } of rows) {
    const original = phrases.get(id)?.original
    const text = row.text || original
    if (text) phrases.set(id, { id, text, shownAs, original })
  }
  return [...phrases.values()]
}

/** Adding a backup can mark more than there are keys for. The rest stay in the list. */
export function repliesAmong(phrases: QuickPhrase[]) {
  const marked = phrases.filter(({ shownAs }) => shownAs === 'reply')
  const first = FIRST_REPLIES.flatMap((id) => marked.filter((phrase) => phrase.id === id))
  return [...new Set([...first, ...marked])].slice(0, QUICK_LIMITS.replies)
}

export function findQuickProblem({ text, shownAs }: QuickDraft, otherReplies: number) {
  if (!text.trim()) return 'blank'
  if (countCharacters(text) > QUICK_LIMITS.text) return 'tooLong'
  return shownAs === 'reply' && otherReplies >= QUICK_LIMITS.replies ? 'tooManyReplies' : null
}

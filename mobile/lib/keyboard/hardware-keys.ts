import type { Edit } from '@/lib/message/message'
import type { KeyEdge } from '@/lib/services'

const EDITS: Record<string, Edit | undefined> = {
  Backspace: { type: 'backspace' },
  ArrowLeft: { type: 'move', to: 'left' },
  ArrowRight: { type: 'move', to: 'right' },
  Home: { type: 'move', to: 'start' },
  End: { type: 'move', to: 'end' },
}

/** What a key of a hardware keyboard does to the message. */
export function editFor({ key, character }: KeyEdge): Edit | undefined {
  return character ? { type: 'type', text: character } : EDITS[key]
}

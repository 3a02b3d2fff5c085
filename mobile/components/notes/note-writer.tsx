import { useRef } from 'react'
import { TextEntry } from '@/components/keyboard/text-entry'
import { draftStore } from '@/lib/stores/drafts'
import { useActions, useAppStore } from '@/lib/use-app'

type NoteWriterProps = {
  title: string
  /** What is typed waits under this name until it is saved, so that a restart loses none of it. */
  draftName: string
  value: string
  /** After false the keyboard stays open. If the same text fails again, it closes and the text waits. */
  onSave(text: string): Promise<boolean>
  onClose(): void
}

export function NoteWriter({ title, draftName, value, onSave, onClose }: NoteWriterProps) {
  const { keep } = useActions(draftStore)
  const unsaved = useAppStore(draftStore, ({ drafts }) => drafts[draftName])
  const refused = useRef<string>(null)

  async function finish(text: string) {
    const saved = text.trim() === value.trim() || (await onSave(text))
    if (saved) keep(draftName, '')
    if (saved || refused.current === text) onClose()
    else refused.current = text
  }

  return (
    <TextEntry
      title={title}
      value={unsaved || value}
      onChange={(text) => keep(draftName, text)}
      onClose={finish}
    />
  )
}

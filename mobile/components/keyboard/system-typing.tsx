import { useEffect } from 'react'
import { TextInput } from 'react-native'
import { useTimeout } from '@/components/ui/use-timeout'
import { accessStore } from '@/lib/stores/access'
import { lockStore } from '@/lib/stores/lock'
import { useActions } from '@/lib/use-app'
import type { TextKind } from './text-entry'

/** The system's keyboard takes the switches' keys, so it must not be left open on the communicator. */
const IDLE_MS = 30_000
const INPUT_MODES = { words: 'text', address: 'url', digits: 'numeric' } as const

type SystemTypingProps = {
  label: string
  kind: TextKind
  text: string
  onChange(text: string): void
  onEnd(): void
  /** For a name or a label: the return key finishes it, and it gets no capital by itself. */
  onSubmit?(): void
}

export function SystemTyping({ label, kind, text, onChange, onEnd, onSubmit }: SystemTypingProps) {
  const { lendKeys } = useActions(accessStore)
  useEffect(() => lendKeys(), [lendKeys])
  const { keepOpen } = useActions(lockStore)
  useEffect(() => keepOpen(), [keepOpen, text])
  useTimeout(onEnd, IDLE_MS, text)

  return (
    <TextInput
      aria-label={label}
      autoFocus
      multiline={!onSubmit}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      submitBehavior="blurAndSubmit"
      inputMode={INPUT_MODES[kind]}
      autoCapitalize={kind === 'words' && !onSubmit ? 'sentences' : 'none'}
      autoCorrect={kind === 'words'}
      defaultValue={text}
      onChangeText={onChange}
      onBlur={onEnd}
      className="min-h-target flex-1 rounded-xl border-2 border-accent bg-card px-3 py-2 text-xl text-ink tablet:text-3xl"
    />
  )
}

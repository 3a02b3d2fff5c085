import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/keyboard/text-entry'
import { TextField } from '@/components/keyboard/text-field'
import { noticeStore } from '@/lib/stores/notices'
import { useActions } from '@/lib/use-app'

/** True when stored, or else the reason. After a plain false the user has been told already. */
export type Save = (text: string) => Promise<boolean | string>

type SavedFieldProps = {
  label: string
  value: string
  limit: number
  /** Stands for an empty value. Without one, the field may not be emptied. */
  placeholder?: string
  className?: string
  onSave: Save
}

/** Saves on change. Text that is refused stays in the field, beside the reason. */
export function SavedField({ value, limit, onSave, ...field }: SavedFieldProps) {
  const { t } = useTranslation('symbols')
  const save = useChecked(limit, onSave)
  const [refused, setRefused] = useState<{ value: string; error: string } | null>(null)

  async function change(text: string) {
    if (text === value) return setRefused(null)
    const error = text.trim() || field.placeholder ? await save(text) : t('problems.blank')
    setRefused(error ? { value: text, error } : null)
  }

  return <TextField {...field} value={value} {...refused} deviceKeysFirst onChange={change} />
}

type NameEntryProps = {
  title: string
  value?: string
  limit: number
  onSave: Save
  onClose(): void
}

/** Asks for a name. It stays open on a refusal, and adds nothing when blank. */
export function NameEntry({ title, value = '', limit, onSave, onClose }: NameEntryProps) {
  const { show } = useActions(noticeStore)
  const save = useChecked(limit, onSave)
  const [saving, setSaving] = useState(false)

  async function finish(text: string) {
    if (saving) return
    setSaving(true)
    const error = text.trim() && (await save(text))
    setSaving(false)
    if (error) show({ text: error, tone: 'error' })
    else onClose()
  }

  return <TextEntry title={title} value={value} deviceKeysFirst onClose={finish} />
}

function useChecked(limit: number, save: Save) {
  const { t } = useTranslation(['symbols', 'common'])
  return async (typed: string) => {
    const text = typed.trim()
    const result = text.length > limit ? t('problems.tooLong', { limit }) : await save(text)
    return result === true ? null : result || t('common:storageFailed')
  }
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TextField } from '@/components/keyboard/text-field'
import { RecordingButton } from '@/components/recordings/recording-button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import {
  countCharacters,
  findProblems,
  PHRASE_LIMITS,
  type PhraseDraft,
  type PhraseField,
  reviseDraft,
} from '@/lib/favourites/phrase'
import { noticeStore } from '@/lib/stores/notices'
import { phraseStore } from '@/lib/stores/phrases'
import { useActions } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { CategoryField } from './category-field'
import { FormDialog } from './form-dialog'

type PhraseDialogProps = {
  initial: PhraseDraft
  /** The favourite that is being edited. Without one, a new one is saved. */
  id?: string
  onClose(): void
}

export function PhraseDialog({ initial, id, onClose }: PhraseDialogProps) {
  const { t } = useTranslation('favourites')
  const { short } = useLook()
  const { save } = useActions(phraseStore)
  const { show } = useActions(noticeStore)
  const [draft, setDraft] = useState(initial)
  const [duplicate, setDuplicate] = useState<{ label: string; kept: string } | null>(null)
  const problems = findProblems(draft)
  const typedIn = draft.label !== initial.label || draft.text !== initial.text

  function field(name: PhraseField) {
    const problem = problems?.[name]
    const sizes = { limit: PHRASE_LIMITS[name], length: countCharacters(draft[name]) }
    return {
      label: t(`fields.${name}`),
      value: draft[name],
      error: problem && t(`problems.${problem}`, { field: t(`fields.${name}`), ...sizes }),
      onChange: (value: string) => setDraft(reviseDraft(draft, { [name]: value })),
    }
  }

  async function submit(merge: boolean) {
    const result = await save(draft, { id, merge })
    if (result.outcome === 'duplicate')
      setDuplicate({ label: result.existing.label, kept: result.label })
    if (!('phrase' in result)) return
    onClose()
    show({ text: t(`form.${result.outcome}`, { label: result.phrase.label }) })
  }

  return (
    <>
      <FormDialog
        title={t(id ? 'form.editTitle' : 'form.saveTitle')}
        typedIn={typedIn}
        onSave={() => submit(false)}
        onClose={onClose}>
        <View className={cn('gap-gutter', short && 'flex-row')}>
          <TextField {...field('label')} className={cn(short && 'flex-1')} />
          <Row className={cn(short && 'flex-1')}>
            <TextField {...field('text')} className="flex-1" />
            <RecordingButton text={draft.text} />
          </Row>
        </View>
        <CategoryField {...field('category')} />
      </FormDialog>
      {duplicate && (
        <ConfirmDialog
          title={t('merge.title')}
          text={t(duplicate.kept === duplicate.label ? 'merge.text' : 'merge.renames', duplicate)}
          confirmLabel={t('merge.confirm')}
          onConfirm={() => submit(true)}
          onClose={() => setDuplicate(null)}
        />
      )}
    </>
  )
}

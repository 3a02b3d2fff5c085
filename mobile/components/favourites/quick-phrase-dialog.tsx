import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldError, TextField } from '@/components/keyboard/text-field'
import { RecordingButton } from '@/components/recordings/recording-button'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { Row } from '@/components/ui/row'
import { countCharacters, suggestLabel } from '@/lib/favourites/phrase'
import { QUICK_LIMITS, type QuickPhrase, SHOWN_AS } from '@/lib/favourites/quick-phrase'
import { noticeStore } from '@/lib/stores/notices'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'
import { useActions } from '@/lib/use-app'
import { FormDialog } from './form-dialog'

type QuickPhraseDialogProps = {
  /** A new one has no text. */
  initial: QuickPhrase
  onClose(): void
}

/** A built-in phrase can be reworded or hidden but not deleted, so it can always be had back. */
export function QuickPhraseDialog({ initial, onClose }: QuickPhraseDialogProps) {
  const { t } = useTranslation(['favourites', 'common'])
  const { save, remove, problemWith } = useActions(quickPhraseStore)
  const { show } = useActions(noticeStore)
  const [draft, setDraft] = useState(initial)
  const [tried, setTried] = useState(false)
  const { original } = initial
  const problem = problemWith(draft)
  const textProblem = problem === 'tooLong' || (problem === 'blank' && tried) ? problem : undefined
  const sizes = { limit: QUICK_LIMITS.text, length: countCharacters(draft.text) }

  async function submit() {
    setTried(true)
    if (!(await save(draft))) return
    onClose()
    show({ text: t('form.saved', { label: suggestLabel(draft.text) }) })
  }

  const otherAction = original ? (
    <Button
      label={t('quickForm.original')}
      icon={RotateCcw}
      disabled={draft.text === original}
      onSelect={() => setDraft({ ...draft, text: original })}
      className="flex-1"
    />
  ) : (
    initial.text !== '' && (
      <ConfirmButton
        label={t('common:delete')}
        icon={Trash}
        destructive
        title={t('delete.title', { label: suggestLabel(initial.text) })}
        text={t('delete.text', { days: KEPT_DAYS })}
        onConfirm={() => {
          onClose()
          void remove(initial)
        }}
      />
    )
  )

  return (
    <FormDialog
      title={t('deleted.kinds.quickPhrase')}
      typedIn={draft.text !== initial.text}
      otherAction={otherAction}
      onSave={submit}
      onClose={onClose}>
      <Row>
        <TextField
          label={t('fields.text')}
          value={draft.text}
          error={textProblem && t(`problems.${textProblem}`, { field: t('fields.text'), ...sizes })}
          onChange={(text) => setDraft({ ...draft, text })}
          className="flex-1"
        />
        <RecordingButton text={draft.text} />
      </Row>
      <Section label={t('quickForm.shownAs.label')}>
        <Chips
          label={t('quickForm.shownAs.label')}
          options={SHOWN_AS.map((value) => ({ value, label: t(`quickForm.shownAs.${value}`) }))}
          value={draft.shownAs}
          onChange={(shownAs) => setDraft({ ...draft, shownAs })}
        />
        {problem === 'tooManyReplies' && (
          <FieldError text={t('quickForm.tooManyReplies', { limit: QUICK_LIMITS.replies })} />
        )}
      </Section>
    </FormDialog>
  )
}

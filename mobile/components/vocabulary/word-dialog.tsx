import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import {
  type CustomWord,
  MAX_CUSTOM_WORDS,
  WORD_LIMITS,
  type WordDraft,
  type WordProblem,
} from '@/lib/prediction/custom-word'
import { wordStore } from '@/lib/stores/words'
import { useActions } from '@/lib/use-app'
import { SavedField } from './checked-text'
import { DeleteButton } from './delete-button'
import { ListenButton } from './listen-button'

export function WordDialog({ word, onClose }: { word: CustomWord; onClose(): void }) {
  const { t } = useTranslation(['symbols', 'common'])
  const { remove } = useActions(wordStore)
  const save = useSaveWord()
  return (
    <Dialog
      title={t('words.edit')}
      onClose={onClose}
      actions={
        <>
          <DeleteButton name={word.word} onDelete={() => remove(word).then(onClose)} />
          <Button
            label={t('common:done')}
            icon={Check}
            variant="primary"
            onSelect={onClose}
            className="flex-1"
          />
        </>
      }>
      <SavedField
        label={t('words.word')}
        value={word.word}
        limit={WORD_LIMITS.word}
        onSave={(text) => save({ ...word, word: text }, word.id)}
      />
      <Row>
        <SavedField
          label={t('words.sayAs')}
          value={word.sayAs ?? ''}
          placeholder={t('words.asSpelt')}
          limit={WORD_LIMITS.sayAs}
          onSave={(sayAs) => save({ ...word, sayAs }, word.id)}
          className="flex-1"
        />
        <ListenButton text={word.word} />
      </Row>
    </Dialog>
  )
}

export function useSaveWord() {
  const { t } = useTranslation('symbols')
  const { save } = useActions(wordStore)
  const reasons: Record<WordProblem, string> = {
    blank: t('problems.noLetters'),
    duplicate: t('problems.duplicate'),
    tooMany: t('problems.tooMany', { limit: MAX_CUSTOM_WORDS }),
    wordTooLong: t('problems.tooLong', { limit: WORD_LIMITS.word }),
    sayAsTooLong: t('problems.tooLong', { limit: WORD_LIMITS.sayAs }),
  }
  return async (draft: WordDraft, id?: string) => {
    const result = await save(draft, id)
    return result.outcome === 'refused' ? reasons[result.problem] : result.outcome === 'saved'
  }
}

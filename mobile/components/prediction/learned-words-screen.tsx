import Sprout from 'lucide-react-native/icons/sprout'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '@/components/keyboard/search-field'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { WORD_CELL, WordCard } from '@/components/ui/word-card'
import type { LearnedWord } from '@/lib/prediction/usage-counts'
import { noticeStore } from '@/lib/stores/notices'
import { predictionStore } from '@/lib/stores/prediction'
import { useActions } from '@/lib/use-app'

export function LearnedWordsScreen() {
  const { t } = useTranslation('prediction')
  const { findLearned, forget } = useActions(predictionStore)
  const { show } = useActions(noticeStore)
  const [sought, setSought] = useState('')
  const [found, setFound] = useState<LearnedWord[]>()
  const [asked, setAsked] = useState<string>()

  useEffect(() => void findLearned(sought).then(setFound), [findLearned, sought])

  async function forgetAndList(word: string) {
    if (!(await forget(word))) return
    show({ text: t('forget.done', { word }) })
    setSought('')
    setFound(await findLearned(''))
  }

  if (!sought && found?.length === 0) {
    return (
      <Screen title={t('words.label')}>
        <EmptyState icon={Sprout} title={t('words.none')} text={t('words.why')} />
        <Row>
          <BackButton />
        </Row>
      </Screen>
    )
  }

  return (
    <Screen title={t('words.label')}>
      <SearchField
        label={t('words.find')}
        value={sought}
        noMatch={t('words.noMatch')}
        found={found}
        onChange={(text) => setSought(text.trim())}
      />
      <Pager
        key={sought}
        items={found ?? []}
        keyOf={({ word }) => word}
        cell={WORD_CELL}
        renderItem={({ word, frequency }) => (
          <WordCard
            word={word}
            detail={t('words.times', { times: frequency })}
            onSelect={() => setAsked(word)}
          />
        )}
        footer={<BackButton />}
      />
      {asked && (
        <ConfirmDialog
          destructive
          title={t('forget.question', { word: asked })}
          text={t('forget.text')}
          confirmLabel={t('forget.confirm')}
          onClose={() => setAsked(undefined)}
          onConfirm={() => forgetAndList(asked)}
        />
      )}
    </Screen>
  )
}

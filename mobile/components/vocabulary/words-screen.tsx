import BookA from 'lucide-react-native/icons/book-a'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/row'
import { WordCard } from '@/components/ui/word-card'
import { WORD_LIMITS } from '@/lib/prediction/custom-word'
import { lowerCase } from '@/lib/prediction/text'
import { wordStore } from '@/lib/stores/words'
import { useApp, useAppStore } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { NotReady } from './not-ready'
import { useSaveWord, WordDialog } from './word-dialog'
import { WordList } from './word-list'

export function WordsScreen() {
  const { t } = useTranslation('symbols')
  const app = useApp()
  const { words, status, reload } = useAppStore(wordStore, (state) => state)
  const save = useSaveWord()
  const [adding, setAdding] = useState(false)
  const [openId, setOpenId] = useState<string>()

  const title = t('menu.words.label')
  if (status !== 'ready') return <NotReady {...{ title, status, reload }} />

  const open = words.find(({ id }) => id === openId)
  const add = { label: t('words.add'), icon: Plus, onSelect: () => setAdding(true) }

  function find(query: string) {
    const sought = lowerCase(query.trim())
    return words.filter(({ word }) => lowerCase(word).includes(sought))
  }

  async function addAndOpen(word: string) {
    const known = new Set(words.map(({ id }) => id))
    const result = await save({ word })
    setOpenId(
      wordStore(app)
        .getState()
        .words.find(({ id }) => !known.has(id))?.id
    )
    return result
  }

  return (
    <Screen title={title}>
      {words.length === 0 ? (
        <>
          <EmptyState icon={BookA} title={t('words.none')} text={t('words.why')} action={add} />
          <Row>
            <BackButton />
          </Row>
        </>
      ) : (
        <WordList
          items={words}
          find={find}
          search={{ label: t('words.find'), noMatch: t('words.noMatch') }}
          renderItem={({ id, word, sayAs }) => (
            <WordCard
              word={word}
              detail={sayAs ? t('words.saidAs', { sayAs }) : undefined}
              onSelect={() => setOpenId(id)}
            />
          )}
          footer={
            <>
              <BackButton />
              <Button {...add} variant="primary" className="flex-1" />
            </>
          }
        />
      )}
      {adding && (
        <NameEntry
          title={add.label}
          limit={WORD_LIMITS.word}
          onSave={addAndOpen}
          onClose={() => setAdding(false)}
        />
      )}
      {open && <WordDialog word={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  )
}

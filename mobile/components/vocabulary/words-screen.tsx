import BookA from 'lucide-react-native/icons/book-a'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/keyboard/text-field'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { WordCard } from '@/components/ui/word-card'
import { WORD_LIMITS } from '@/lib/prediction/custom-word'
import { lowerCase } from '@/lib/prediction/text'
import { wordStore } from '@/lib/stores/words'
import { useApp, useAppStore } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { NotReady } from './not-ready'
import { useSaveWord, WordDialog } from './word-dialog'

const WORDS_WORTH_A_SEARCH = 16

export function WordsScreen() {
  const { t } = useTranslation('symbols')
  const app = useApp()
  const { words, status, reload } = useAppStore(wordStore, (state) => state)
  const save = useSaveWord()
  const [query, setQuery] = useState('')
  const [adding, setAdding] = useState(false)
  const [openId, setOpenId] = useState<string>()

  const title = t('menu.words.label')
  if (status !== 'ready') return <NotReady {...{ title, status, reload }} />

  const searchable = words.length > WORDS_WORTH_A_SEARCH
  const sought = searchable ? lowerCase(query.trim()) : ''
  const found = words.filter(({ word }) => lowerCase(word).includes(sought))
  const open = words.find(({ id }) => id === openId)
  const add = { label: t('words.add'), icon: Plus, onSelect: () => setAdding(true) }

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
      {searchable && (
        <TextField
          label={t('words.find')}
          value={query}
          error={found.length === 0 ? t('words.noMatch') : undefined}
          onChange={setQuery}
        />
      )}
      {words.length === 0 ? (
        <>
          <EmptyState icon={BookA} title={t('words.none')} text={t('words.why')} action={add} />
          <Row>
            <BackButton />
          </Row>
        </>
      ) : (
        <Pager
          key={sought}
          items={found}
          keyOf={({ id }) => id}
          cell={{ width: 165, height: 56 }}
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

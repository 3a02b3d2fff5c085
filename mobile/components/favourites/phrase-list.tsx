import { router } from 'expo-router'
import Star from 'lucide-react-native/icons/star'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { PicturesIcon } from '@/components/symbols/pictures-icon'
import { EmptyState, UnreadableState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { captionOf } from '@/lib/favourites/caption'
import { listCategories, type Phrase } from '@/lib/favourites/phrase'
import { phraseStore } from '@/lib/stores/phrases'
import { useActions, useAppStore, usePictured } from '@/lib/use-app'
import { CategoryChips } from './category-chips'
import { usePhraseCells } from './use-phrase-cells'

type PhraseListProps = {
  renderPhrase(phrase: Phrase, caption: ReturnType<typeof captionOf>, listed: Phrase[]): ReactNode
  footer: ReactNode
}

/** The favourites in pages, under a chip for each category. */
export function PhraseList({ renderPhrase, footer }: PhraseListProps) {
  const { t } = useTranslation('favourites')
  const { reload } = useActions(phraseStore)
  const phrases = useAppStore(phraseStore, (state) => state.phrases)
  const status = useAppStore(phraseStore, (state) => state.status)
  const pictured = usePictured()
  const cells = usePhraseCells()
  const [wanted, setCategory] = useState<string | null>(null)
  const categories = useMemo(() => listCategories(phrases), [phrases])
  const category = categories.find((each) => each === wanted) ?? null

  if (status === 'loading') return null
  if (status === 'unreadable') {
    return <UnreadableState title={t('unreadable')} onRetry={reload} />
  }
  if (phrases.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('empty.title')}
        text={t('empty.text')}
        action={{
          label: t('empty.action'),
          icon: pictured ? PicturesIcon : undefined,
          onSelect: () => router.navigate('/'),
        }}
      />
    )
  }
  const listed = category === null ? phrases : phrases.filter((each) => each.category === category)
  return (
    <>
      {/* With one category the chips change nothing, so a scan comes to the phrases first. */}
      <ScanGroup order={categories.length > 1 ? 'content' : 'switcher'}>
        <CategoryChips
          options={[
            { value: null, label: t('all') },
            ...categories.map((value) => ({ value, label: value || t('general') })),
          ]}
          value={category}
          onChange={setCategory}
        />
      </ScanGroup>
      <Pager
        key={category}
        items={listed}
        keyOf={(phrase) => phrase.id}
        renderItem={(phrase) => renderPhrase(phrase, captionOf(phrase, phrases), listed)}
        cell={cells.row}
        sizing="steady"
        footer={footer}
      />
    </>
  )
}

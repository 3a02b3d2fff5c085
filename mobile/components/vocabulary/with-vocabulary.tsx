import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { symbolStore } from '@/lib/stores/symbols'
import type { Vocabulary } from '@/lib/symbols/vocabulary'
import { useAppStore } from '@/lib/use-app'
import { NotReady } from './not-ready'

/** `children` gives nothing when what the screen was opened for is gone. Back is then all it shows. */
export function WithVocabulary({ children }: { children(vocabulary: Vocabulary): ReactNode }) {
  const { t } = useTranslation('symbols')
  const { vocabulary, status, reload } = useAppStore(symbolStore, (symbols) => symbols)
  const content = status === 'ready' && children(vocabulary)
  return content || <NotReady title={t('menu.pages.label')} {...{ status, reload }} />
}

import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/ui/choice-row'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'

export function PracticeRow() {
  const { t } = useTranslation('eyes')
  const { send } = useActions(accessStore)
  const inUse = useAppStore(accessStore, ({ mode }) => mode === 'eyes')
  return (
    <LinkRow
      icon={Star}
      label={t('practice.label')}
      description={t('practice.description')}
      disabled={!inUse}
      onSelect={() => send({ type: 'practise' })}
    />
  )
}

import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { symbolStore } from '@/lib/stores/symbols'
import { resetPage, resetTile } from '@/lib/symbols/reset'
import { isStarter } from '@/lib/symbols/starter/ids'
import { isEmpty } from '@/lib/symbols/tile'
import { useAppStore } from '@/lib/use-app'

const RESETS = { tile: resetTile, page: resetPage }

type ResetButtonProps = { kind: keyof typeof RESETS; id: string; name: string; onReset(): void }

/** Only a starter tile or page has one. */
export function ResetButton({ kind, id, name, onReset }: ResetButtonProps) {
  const { t } = useTranslation('symbols')
  const asItCame = useAppStore(symbolStore, ({ library }) => isEmpty(RESETS[kind](library, id)))
  if (!isStarter(id)) return null
  return (
    <ConfirmButton
      label={t('reset.label')}
      icon={RotateCcw}
      disabled={asItCame}
      title={t('reset.title', { name })}
      text={t(`reset.${kind}`)}
      onConfirm={onReset}
    />
  )
}

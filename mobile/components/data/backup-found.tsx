import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chips } from '@/components/ui/chips'
import { ToggleRow } from '@/components/ui/choice-row'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { splitEvenly } from '@/lib/eyes/pages/deal'
import { EFFECTS } from '@/lib/transfer/backup/changes'
import { RESTORE_MODES } from '@/lib/transfer/backup/restore'
import { ChangeCard, type ChangeLine } from './change-card'
import { FoundDialog, type FoundProps } from './found-dialog'

const KINDS_A_ROW = 3

export function BackupFound({ found, onAccept, onClose }: FoundProps<'backup'>) {
  const { t } = useTranslation('backup')
  const [mode, setMode] = useState(found.mode)
  const [withSettings, setWithSettings] = useState(found.withSettings)
  const { differentSettings } = found
  const { short } = useLook()

  const lines: ChangeLine[] = found.changes[mode].map((change) => ({
    ...change,
    count: change.names.length,
  }))
  if (differentSettings > 0 && (mode === 'replace' || withSettings)) {
    lines.push({ effect: 'changed', kind: 'settings', count: differentSettings, names: [] })
  }

  return (
    <FoundDialog
      wording={found.source}
      subject={new Date(found.backup.createdAt)}
      effect={t(`modes.${mode}.effect`)}
      destructive={lines.some(({ effect }) => effect === 'removed')}
      onAccept={() => onAccept({ mode, withSettings })}
      onClose={onClose}>
      <Chips
        label={t('modes.label')}
        options={RESTORE_MODES.map((value) => ({ value, label: t(`modes.${value}.label`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'add' && differentSettings > 0 && (
        <ToggleRow
          label={t('modes.withSettings')}
          value={withSettings}
          onChange={setWithSettings}
        />
      )}
      {lines.length === 0 && (
        <Text tone="muted" className="px-1 pt-1.5">
          {t('effects.none')}
        </Text>
      )}
      {EFFECTS.flatMap((effect) => {
        const own = lines.filter((line) => line.effect === effect)
        // A card cannot be cut across pages, and a sideways phone has room for one row of it.
        const cards = short ? splitEvenly(own, Math.ceil(own.length / KINDS_A_ROW)) : [own]
        return cards.map((card, index) => (
          <ChangeCard key={effect + index} label={t(`effects.${effect}`)} lines={card} />
        ))
      })}
    </FoundDialog>
  )
}

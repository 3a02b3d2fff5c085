import ListChecks from 'lucide-react-native/icons/list-checks'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { Pager } from '@/components/ui/pager'
import { suggestLabel } from '@/lib/favourites/phrase'
import type { BankEntry } from '@/lib/recordings/message-bank'
import { keyOfWords } from '@/lib/recordings/recording'
import { recordingStore } from '@/lib/stores/recordings'
import { useAppStore } from '@/lib/use-app'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function RecordingsFound({ found, onAccept, onClose }: FoundProps<'recordings'>) {
  const { t } = useTranslation('backup')
  const held = useAppStore(recordingStore, (state) => state.recordings)
  const [asFavourites, setAsFavourites] = useState(found.asFavourites)
  const [unwanted, setUnwanted] = useState<BankEntry[]>([])
  const [checking, setChecking] = useState(false)
  const replacing = useMemo(
    () =>
      found.entries.filter(({ text, file }) => (held.get(keyOfWords(text))?.file ?? file) !== file),
    [found, held]
  )
  const isWanted = (entry: BankEntry) => !unwanted.includes(entry)
  const entries = found.entries.filter(isWanted)
  const closeList = () => setChecking(false)

  return (
    <>
      <FoundDialog
        wording="recordings"
        subject={String(entries.length)}
        effect={t('recordings.effect')}
        onAccept={() => onAccept({ entries, asFavourites })}
        onClose={onClose}>
        <LinkRow
          icon={ListChecks}
          label={t('recordings.check')}
          description={t('recordings.checkHelp')}
          onSelect={() => setChecking(true)}
        />
        <ToggleRow
          label={t('recordings.asFavourites')}
          value={asFavourites}
          onChange={setAsFavourites}
        />
        <CountCard
          label={t('effects.changed')}
          counts={{ replacedRecordings: replacing.filter(isWanted).length }}
        />
        <CountCard label={t('list.uses.leftOut')} counts={found.leftOut} />
      </FoundDialog>
      {checking && (
        <Dialog full title={t('recordings.check')} onClose={closeList}>
          <Pager
            items={found.entries}
            keyOf={({ text }) => text}
            cell={{ width: 300, height: 62 }}
            footer={<BackButton onSelect={closeList} />}
            renderItem={(entry) => (
              <ToggleRow
                label={suggestLabel(entry.text)}
                value={isWanted(entry)}
                className="flex-1"
                onChange={(wanted) =>
                  setUnwanted(
                    wanted ? unwanted.filter((one) => one !== entry) : [...unwanted, entry]
                  )
                }
              />
            )}
          />
        </Dialog>
      )}
    </>
  )
}

import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileText from 'lucide-react-native/icons/file-text'
import Keyboard from 'lucide-react-native/icons/keyboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/keyboard/text-entry'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Row } from '@/components/ui/row'
import { transferStore } from '@/lib/stores/transfer'
import { useActions, useApp } from '@/lib/use-app'
import { TransferDialog } from './transfer-dialog'

const SOURCE = { variant: 'plain', stacked: true, className: 'flex-1' } as const

export function AddWordListDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['backup', 'common'])
  const { pick, pasteList } = useActions(transferStore)
  const { clipboard } = useApp().services
  const [typing, setTyping] = useState(false)
  const [typed, setTyped] = useState('')

  return (
    <>
      <Dialog
        title={t('list.title')}
        text={t('list.how')}
        onClose={onClose}
        actions={<Button label={t('common:close')} onSelect={onClose} className="flex-1" />}>
        <Row className="h-20 tablet:h-28">
          <Button
            {...SOURCE}
            label={t('list.paste')}
            icon={ClipboardPaste}
            // iOS asks in a sheet of its own before an app may paste.
            touchOnly
            onSelect={async () => pasteList(await clipboard.read().catch(() => ''))}
          />
          <Button
            {...SOURCE}
            label={t('list.pick')}
            icon={FileText}
            touchOnly
            onSelect={() => pick('list')}
          />
          <Button
            {...SOURCE}
            label={t('list.type')}
            icon={Keyboard}
            onSelect={() => setTyping(true)}
          />
        </Row>
      </Dialog>
      {typing && (
        <TextEntry
          title={t('list.title')}
          value={typed}
          onClose={(text) => {
            setTyping(false)
            setTyped(text)
            if (text.trim()) void pasteList(text)
          }}
        />
      )}
      <TransferDialog onStored={onClose} />
    </>
  )
}

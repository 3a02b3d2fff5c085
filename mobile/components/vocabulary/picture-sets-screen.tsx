import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { TransferDialog } from '@/components/data/transfer-dialog'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { Card, CardText } from '@/components/ui/card'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { Row } from '@/components/ui/row'
import { StatusStrip } from '@/components/ui/status-strip'
import { noticeStore } from '@/lib/stores/notices'
import { pictureSetStore } from '@/lib/stores/picture-sets'
import { transferStore } from '@/lib/stores/transfer'
import { useActions, useAppStore } from '@/lib/use-app'

export function PictureSetsScreen() {
  const { t } = useTranslation(['symbols', 'common'])
  const { sets, load, remove } = useAppStore(pictureSetStore, (state) => state)
  const { pick } = useActions(transferStore)
  const { catchStorage } = useActions(noticeStore)
  useEffect(() => void load().catch(catchStorage('read picture sets')), [load, catchStorage])

  return (
    <SettingsPage
      title={t('menu.sets.label')}
      dialogs={<TransferDialog />}
      actions={
        <Button
          label={t('sets.add')}
          icon={Plus}
          variant="primary"
          touchOnly
          onSelect={() => pick('pictureSet')}
          className="flex-1"
        />
      }>
      <StatusStrip
        icon={Images}
        mood="plain"
        label={t('sets.about')}
        description={t('sets.help')}
      />
      {sets?.map((set) => (
        <Card key={set.id} className="flex-row items-center gap-3">
          <CardText
            label={set.name}
            description={t('sets.pictures', { count: set.pictures.length })}
          />
          <Row className="w-32 tablet:w-44">
            <ConfirmButton
              label={t('common:delete')}
              icon={Trash}
              destructive
              title={t('sets.delete', { name: set.name })}
              text={t('sets.deleteHelp')}
              onConfirm={() => remove(set).catch(catchStorage('remove picture set'))}
            />
          </Row>
        </Card>
      ))}
    </SettingsPage>
  )
}

import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { BedStop } from '@/components/home/bed-stop'
import { Screen } from '@/components/shell/screen'
import { Column } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { assistantStore } from '@/lib/stores/assistant'
import { bedStore } from '@/lib/stores/bed'
import { linkStore } from '@/lib/stores/link'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { AskRow } from './ask-row'
import { Choices } from './choices'
import { Conversation } from './conversation'
import { LinkCode } from './link-code'
import { QuickTiles } from './quick-tiles'
import { SignInPrompt } from './sign-in-prompt'

export function AssistantScreen() {
  const { t } = useTranslation()
  const { short } = useLook()
  const offer = useAppStore(assistantStore, (assistant) => assistant.offer)
  const stoppableId = useAppStore(bedStore, (bed) => bed.stoppableId)
  const isLinking = useAppStore(linkStore, (link) => link.status === 'linking')

  return (
    <Screen title={t('tabs.assistant')}>
      {isLinking ? (
        <LinkCode />
      ) : (
        <Column className={cn('flex-1', short && 'flex-row')}>
          <Column className="flex-1">
            <ScanGroup order="switcher">
              <SignInPrompt />
            </ScanGroup>
            <ScanGroup order="actions">
              <Conversation />
            </ScanGroup>
            {stoppableId && <BedStop endpointId={stoppableId} className="h-16 tablet:h-24" />}
          </Column>
          <Column className={cn(short && 'w-[44%]')}>
            {offer ? (
              <Choices
                choices={offer.choices}
                className={cn(short && 'flex-[4]')}
                rowClassName={short ? 'flex-1' : 'h-16 tablet:h-24'}
              />
            ) : (
              <QuickTiles className={short ? 'flex-[3]' : 'h-20 tablet:h-32'} />
            )}
            <AskRow className={short ? 'h-[72px]' : 'h-14 tablet:h-20'} />
          </Column>
        </Column>
      )}
    </Screen>
  )
}

import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { useChosenMethod } from '@/components/setup/method-choice'
import { useVoiceInUse } from '@/components/setup/use-voice-wording'
import { Screen } from '@/components/shell/screen'
import { useTryOutOffer } from '@/components/try-out/try-out-offer'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { LinkRow, WordedRow } from '@/components/ui/choice-row'
import { EvenGrid } from '@/components/ui/even-grid'
import { Row } from '@/components/ui/row'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { EditOpenPage } from '@/components/vocabulary/edit-open-page'
import { usesSymbols } from '@/lib/controls'
import { profileStore } from '@/lib/stores/profile'
import { supportStore } from '@/lib/stores/support'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { type Group, GROUPS, MOST_TOPICS, type Topic } from './groups'

/** A topic needs this much room to show its summary. */
const ROOMY = { width: 230, height: 58 }

/** The groups are always in view, beside or above the topics of the chosen one. */
export function SettingsMenu() {
  const { t } = useTranslation()
  const { tablet, wide } = useLook()
  const [open, setOpen] = useState<Group>(GROUPS[0])
  const symbols = useAppStore(profileStore, ({ profile }) => usesSymbols(profile))

  return (
    <Screen title={t('tabs.settings')}>
      <View testID="settings-menu" className={cn('flex-1 gap-3 tablet:gap-5', wide && 'flex-row')}>
        <View className={tablet ? 'w-2/5' : wide ? 'w-60' : 'h-32'}>
          <ScanGroup oneRow>
            <EvenGrid
              role="radiogroup"
              aria-label={t('tabs.settings')}
              columns={tablet ? 1 : wide ? 2 : 3}>
              {GROUPS.map((group) => (
                <GroupKey
                  key={group.name}
                  {...group}
                  chosen={group === open}
                  onSelect={() => setOpen(group)}
                />
              ))}
            </EvenGrid>
          </ScanGroup>
        </View>
        <Topics topics={open.topics} />
      </View>
      {symbols && (
        <Row>
          <EditOpenPage />
        </Row>
      )}
    </Screen>
  )
}

function GroupKey({ name, topics, ...rest }: Group & { chosen: boolean; onSelect(): void }) {
  const { t } = useTranslation('settings')
  const { tablet } = useLook()
  const { badge, said } = useUnread(topics.some((topic) => topic.name === 'support'))
  const key = { ...rest, ...said, label: t(`groups.${name}.title`), role: 'radio' } as const
  return (
    <>
      {tablet ? (
        <WordedRow {...key} description={t(`groups.${name}.summary`)} variant="function" fill />
      ) : (
        <Button {...key} stacked className="flex-1" />
      )}
      {badge}
    </>
  )
}

function Topics({ topics }: { topics: readonly Topic[] }) {
  const [box, measured] = useBox()
  const { width, height } = box ?? { width: Infinity, height: Infinity }
  const columns = height / MOST_TOPICS >= ROOMY.height ? 1 : 2
  return (
    <View {...measured} className="flex-1">
      <EvenGrid columns={columns} rows={Math.ceil(MOST_TOPICS / columns)}>
        {topics.map((topic, place) => (
          <TopicRow key={place} {...topic} roomy={width / columns >= ROOMY.width} />
        ))}
      </EvenGrid>
    </View>
  )
}

function TopicRow({ name, icon, roomy }: Topic & { roomy: boolean }) {
  const { t } = useTranslation(['settings', 'access'])
  const tryOut = useTryOutOffer()
  const { badge, said } = useUnread(name === 'support')
  const inUse: Partial<Record<Topic['name'], string>> = {
    access: t('inUse', { name: t(`access:methods.${useChosenMethod()}.label`) }),
    voices: useVoiceInUse(),
  }
  const { description, ...row } =
    name === 'try-out'
      ? tryOut
      : {
          icon,
          label: t(`topics.${name}.title`),
          description: inUse[name] ?? t(`topics.${name}.summary`),
          onSelect: () => router.navigate(`/settings/${name}`),
        }
  return (
    <>
      {roomy ? (
        <LinkRow {...row} {...said} description={description} fill />
      ) : (
        <WordedRow {...row} {...said} fill className="gap-2 px-2" />
      )}
      {badge}
    </>
  )
}

function useUnread(leadsToSupport: boolean) {
  const { t } = useTranslation()
  const unread = useAppStore(supportStore, (support) => (leadsToSupport ? support.unread : 0))
  if (unread === 0) return {}
  return {
    said: { detail: t('unread', { unread }) },
    badge: (
      <View aria-hidden className="pointer-events-none absolute right-1.5 top-1.5">
        <Badge count={unread} />
      </View>
    ),
  }
}

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { RestoreBackup } from '@/components/data/restore-backup'
import { PracticeRow } from '@/components/eyes/practice-row'
import { Mark } from '@/components/shell/mark'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { PagedStack } from '@/components/ui/paged-stack'
import { Column, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { keepSetupByEye } from '@/lib/runtime/setup-by-eye'
import { profileStore } from '@/lib/stores/profile'
import { voiceStore } from '@/lib/stores/voices'
import { useActions, useApp } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { LanguageChoices } from './language-choices'
import { METHOD_CHOICES, MethodChoice, useChosenMethod } from './method-choice'
import { SwitchChoices } from './switch-choices'
import { TalkChoice } from './talk-choice'
import { VoiceList } from './voice-list'

const STEPS = ['language', 'method', 'voice'] as const

export function SetupScreen() {
  const { t } = useTranslation('setup')
  const { short } = useLook()
  const { finishSetup } = useActions(profileStore)
  const { keepDefault } = useActions(voiceStore)
  const method = useChosenMethod()
  const [index, setIndex] = useState(0)
  const step = STEPS[index]
  const last = index === STEPS.length - 1
  const app = useApp()
  useEffect(() => keepSetupByEye(app), [app])

  function finish() {
    keepDefault()
    finishSetup()
  }

  return (
    <Screen title="Glancewell" headline={<Brand />}>
      <View
        className={cn('w-full max-w-3xl flex-1 gap-3 self-center', short && 'max-w-full flex-row')}>
        <View className={cn('gap-1 px-1 tablet:py-5', short && 'w-1/3')}>
          <Text variant="caption">{t('step', { step: index + 1, steps: STEPS.length })}</Text>
          <FitText role="heading" variant="display" lines={short ? 4 : 2}>
            {t(`${step}.title`)}
          </FitText>
          <Text tone="muted">{t(`${step}.text`)}</Text>
        </View>
        <Column className="flex-1">
          {step === 'language' && (
            <PagedStack>
              <LanguageChoices />
            </PagedStack>
          )}
          {step === 'method' && (
            <PagedStack>
              {METHOD_CHOICES.flatMap((option) => [
                <MethodChoice key={option} method={option} />,
                option === 'switch' && method === 'switch' && <SwitchChoices key="switches" />,
                option === 'eyes' && method === 'eyes' && <PracticeRow key="practice" />,
              ])}
            </PagedStack>
          )}
          {step === 'voice' && <VoiceList />}
          {step === 'voice' && <TalkChoice />}
          <ScanGroup order="actions">
            <Row key={step} className={short ? '' : 'h-14 tablet:h-20'}>
              {index === 0 && <RestoreBackup onRestored={finishSetup} />}
              {index > 0 && <BackButton onSelect={() => setIndex(index - 1)} />}
              <Button
                label={t(last ? 'finish' : 'continue')}
                variant="primary"
                className="flex-[2]"
                onSelect={last ? finish : () => setIndex(index + 1)}
              />
            </Row>
          </ScanGroup>
        </Column>
      </View>
    </Screen>
  )
}

function Brand() {
  const side = useLook().tablet ? 44 : 32
  return (
    <View className="ml-1 flex-1 flex-row items-center gap-2">
      <Mark side={side} />
      <FitText variant="title" tone="accent" className="flex-1">
        Glancewell
      </FitText>
    </View>
  )
}

import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { RestoreBackup } from '@/components/data/restore-backup'
import { Mark } from '@/components/shell/mark'
import { Screen } from '@/components/shell/screen'
import { TryOutDialog } from '@/components/try-out/try-out-dialog'
import { TryOutButton } from '@/components/try-out/try-out-offer'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { Column, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import type { SelectedVia } from '@/lib/access/registry'
import { profileStore } from '@/lib/stores/profile'
import { type SetupStep, setupStore, stepsFor } from '@/lib/stores/setup'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { FitStep } from './fit-step'
import { MethodGrid, useChosenMethod } from './method-choice'
import { SafetyStep, TryCall } from './safety-step'
import { TalkStep } from './talk-step'
import { VoiceList } from './voice-list'
import { WelcomeStep } from './welcome-step'

const CONTENTS = {
  welcome: WelcomeStep,
  method: MethodGrid,
  fit: FitStep,
  talk: TalkStep,
  voice: VoiceList,
  safety: SafetyStep,
}

/** Below this height the heading gives up room, so that each step stays on one page. */
const ROOMY_HEIGHT = 700

type StepProps = { step: SetupStep; steps: SetupStep[] }

export function SetupScreen() {
  const { short } = useLook()
  // With nothing drawn while the step is read, a scan would start on Rest and Call, and stay there.
  const step = useAppStore(setupStore, (setup) => setup.step ?? 'welcome')
  const [method] = useSetting('accessMethod')
  const [Content, steps] = [CONTENTS[step], stepsFor(method, step)]

  return (
    <Screen title="Glancewell" headline={<Brand />}>
      <View className={cn('w-full max-w-5xl flex-1 gap-2 self-center', short && 'flex-row gap-3')}>
        <Heading step={step} steps={steps} />
        <Column key={step} className="flex-1">
          <Content />
          <Footer step={step} steps={steps} />
        </Column>
      </View>
      <TryOutDialog />
    </Screen>
  )
}

function Heading({ step, steps }: StepProps) {
  const { t } = useTranslation('setup')
  const { short } = useLook()
  const cramped = useWindowDimensions().height < ROOMY_HEIGHT && !short
  const index = steps.indexOf(step)
  const isFull = step === 'method' || step === 'safety'
  return (
    <View className={cn('gap-1 px-1 tablet:gap-2 tablet:py-4', short && 'w-56')}>
      <Row className="items-center gap-1">
        <Text variant="caption" className="mr-2">
          {t('step', { step: index + 1, steps: steps.length })}
        </Text>
        {steps.map((name, place) => (
          <View
            key={name}
            className={cn('h-1 flex-1 rounded-full', place <= index ? 'bg-accent' : 'bg-function')}
          />
        ))}
      </Row>
      <FitText
        role="heading"
        variant={cramped ? 'title' : 'display'}
        lines={short ? 4 : cramped ? 1 : 2}>
        {t(`${step}.title`)}
      </FitText>
      {!(cramped && isFull) && (
        <FitText variant="body" tone="muted" lines={short ? 6 : 2}>
          {t(`${step}.text`)}
        </FitText>
      )}
    </View>
  )
}

/** The main action has the right half on every step. */
function Footer({ step, steps }: StepProps) {
  const { t } = useTranslation('setup')
  const { short } = useLook()
  const { goTo, finish } = useActions(setupStore)
  const { finishSetup } = useActions(profileStore)
  const index = steps.indexOf(step)
  const next = steps.at(index + 1)
  const method = useChosenMethod()

  function goOn(via: SelectedVia) {
    if (!next) return finish()
    // Someone who chose Continue by eye need not be asked how they select.
    const isAnswered = next === 'method' && method === 'eyes' && via === 'pointer'
    goTo(isAnswered ? 'fit' : next)
  }

  return (
    <ScanGroup order="actions">
      <Row className={short ? '' : 'h-14 tablet:h-20'}>
        <Row className="flex-1">
          {index === 0 ? (
            <RestoreBackup onRestored={finishSetup} />
          ) : (
            <BackButton onSelect={() => goTo(steps[index - 1])} />
          )}
          {step === 'method' && next !== 'fit' && <TryOutButton />}
          {step === 'safety' && <TryCall className="flex-1" />}
        </Row>
        <Row className="flex-1">
          <Button
            label={t(next ? 'continue' : 'finish')}
            variant="primary"
            className="flex-1"
            shortcut={next && 'onward'}
            onSelect={goOn}
          />
        </Row>
      </Row>
    </ScanGroup>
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

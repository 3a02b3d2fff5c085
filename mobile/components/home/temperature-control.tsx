import Flame from 'lucide-react-native/icons/flame'
import Snowflake from 'lucide-react-native/icons/snowflake'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { stepTemperature } from '@/lib/home/levels'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import type { ControlProps } from './setting-controls'

/** Not a stepper, whose keys repeat: a dozing stare would run the heating to its bound. */
export function TemperatureControl({ device: { endpointId, state }, status }: ControlProps) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const range = state.temperatureRange
  const asked = status.open.findLast((command) => command.action === 'temperature')?.value
  const degrees = asked ?? state.temperature

  function stepKey(direction: 1 | -1) {
    const value = degrees === undefined ? undefined : stepTemperature(degrees, range, direction)
    return (
      <Button
        label={t(direction > 0 ? 'action.warmer' : 'action.cooler')}
        icon={direction > 0 ? Flame : Snowflake}
        variant={status.greyed ? 'function' : 'plain'}
        disabled={value === undefined}
        onSelect={() => value && send({ endpointId, action: 'temperature', value })}
        className="flex-1"
      />
    )
  }

  return (
    <Row role="group" aria-label={t('action.temperature')} className="h-40 tablet:h-80">
      {stepKey(-1)}
      <Card className="flex-1 justify-center px-1">
        <FitText variant="display" size={useTextSize('display') * 1.6} centred aria-live="polite">
          {degrees === undefined ? '–' : t('degrees', { degrees })}
        </FitText>
        {range && (
          <FitText variant="caption" centred>
            {t('hint.temperature', range)}
          </FitText>
        )}
      </Card>
      {stepKey(1)}
    </Row>
  )
}

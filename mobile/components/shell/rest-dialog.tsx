import BellRing from 'lucide-react-native/icons/bell-ring'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { CardText } from '@/components/ui/card'
import { DialogInPlace } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { restStore } from '@/lib/stores/rest'
import { useActions, useAppStore } from '@/lib/use-app'

const STEP = { deliberate: true, className: 'h-14 w-24 tablet:h-20 tablet:w-44' }

/**
 * The two steps are small, far apart and slow to dwell on, and all the room between them takes
 * the first back. In a scan the second step is never first, so repeating one is no answer.
 */
export function RestDialog() {
  const { t } = useTranslation('access')
  const { resting, asked } = useAppStore(restStore, (rest) => rest)
  const { ask, confirm } = useActions(restStore)
  const textSize = useTextSize('title')
  if (!resting) return null

  return (
    <DialogInPlace full title={t('resting.title')} onClose={() => ask(null)}>
      {asked ? (
        <Button
          label={t('resting.stay')}
          icon={Moon}
          textSize={textSize}
          onSelect={() => ask(null)}
          className="flex-1"
        />
      ) : (
        <EmptyState icon={Moon} title={t('resting.paused.title')} text={t('resting.paused.text')} />
      )}
      <Row key={asked} className="m-3 items-center gap-3">
        {asked ? (
          <>
            <CardText
              label={t(`resting.${asked}.title`)}
              description={t(`resting.${asked}.text`)}
            />
            <Button
              {...STEP}
              label={t(`resting.${asked}.confirm`)}
              icon={asked === 'call' ? BellRing : Sun}
              variant={asked === 'call' ? 'alert' : 'primary'}
              onSelect={confirm}
            />
          </>
        ) : (
          <Button
            {...STEP}
            label={t('resting.wakeUp')}
            icon={Sun}
            variant="tinted"
            onSelect={() => ask('wake')}
          />
        )}
      </Row>
    </DialogInPlace>
  )
}

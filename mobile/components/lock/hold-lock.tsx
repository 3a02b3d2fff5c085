import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { useTimeout } from '@/components/ui/use-timeout'
import { accessStore } from '@/lib/stores/access'
import { lockStore } from '@/lib/stores/lock'
import { useActions, useAppStore, usePictured } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { BackToPictures } from './back-to-pictures'

const HOLD_SECONDS = 3
const CONFIRM_WITHIN_MS = 20_000

type Hold = { byFinger: boolean; seconds: number }

/**
 * A finger holds. Any other method starts the hold and then confirms on another target, with
 * "Stay locked" under its pointer and first in its scan.
 */
export function HoldLock() {
  const { t } = useTranslation('lock')
  const { short } = useLook()
  const { openByHold } = useActions(lockStore)
  const steadied = useAppStore(accessStore, ({ mode }) => mode === 'steadyTouch')
  const pictured = usePictured()
  const [hold, setHold] = useState<Hold | null>(null)
  const asking = hold?.seconds === HOLD_SECONDS
  const tall = short ? 'h-16' : 'h-20 tablet:h-28'

  function count() {
    if (!hold || asking) return setHold(null)
    if (hold.byFinger && hold.seconds === HOLD_SECONDS - 1) return openByHold()
    setHold({ ...hold, seconds: hold.seconds + 1 })
  }
  useTimeout(count, hold && (asking ? CONFIRM_WITHIN_MS : 1000), hold)

  return (
    <Column className="w-full max-w-lg flex-1 self-center">
      <EmptyState
        icon={Lock}
        title={t('locked.title')}
        text={t(asking ? 'locked.confirm' : 'locked.text')}
      />
      <Row aria-hidden className="px-6 pb-1">
        {Array.from({ length: HOLD_SECONDS }, (_, second) => (
          <View
            key={second}
            className={cn(
              'h-3 flex-1 rounded-full border border-edge',
              hold && hold.seconds >= second && 'bg-accent'
            )}
          />
        ))}
      </Row>
      {hold && !hold.byFinger ? (
        <Button
          key="stay"
          label={t('stayLocked')}
          icon={Lock}
          onSelect={() => setHold(null)}
          className={tall}
        />
      ) : (
        <Button
          label={t('hold')}
          icon={LockOpen}
          variant={pictured ? 'function' : 'primary'}
          className={tall}
          onHold={(held) => setHold(held ? { byFinger: true, seconds: 0 } : null)}
          onSelect={(via) =>
            (via !== 'touch' || steadied) && setHold({ byFinger: false, seconds: 0 })
          }
        />
      )}
      <View className={cn(tall, 'mt-2')}>
        {pictured && !hold && <BackToPictures />}
        {asking && (
          <Button
            label={t('open')}
            icon={LockOpen}
            variant={pictured ? 'function' : 'primary'}
            onSelect={openByHold}
            className="flex-1"
          />
        )}
      </View>
    </Column>
  )
}

import Hourglass from 'lucide-react-native/icons/hourglass'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { useSecondsLeft } from '@/components/ui/use-seconds-left'
import { useTimeout } from '@/components/ui/use-timeout'
import { lockStore } from '@/lib/stores/lock'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { useActions } from '@/lib/use-app'
import { PinPad } from './pin-pad'

const CHALLENGE_DIGITS = 6
const WAIT_MS = 60_000

export function ForgottenPin() {
  const { t } = useTranslation('lock')
  const [challenge, setChallenge] = useState(newChallenge)
  const [failed, setFailed] = useState(false)
  const [passedAt, setPassedAt] = useState<number | null>(null)
  if (passedAt !== null) return <Wait endsAt={passedAt + WAIT_MS} />

  const words = t('forgotten.digits').split(' ')
  return (
    <PinPad
      prompt={t(failed ? 'forgotten.again' : 'forgotten.challenge')}
      note={challenge.map((digit) => words[digit]).join(', ')}
      onSubmit={(digits) => {
        if (digits === challenge.join('')) return setPassedAt(performance.now())
        setFailed(true)
        setChallenge(newChallenge())
      }}
    />
  )
}

function Wait({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation('lock')
  const { resetPin } = useActions(lockStore)
  const seconds = useSecondsLeft(endsAt)
  const { keepFor } = useActions(supporterTurnStore)
  useEffect(() => keepFor(WAIT_MS), [keepFor])
  useTimeout(resetPin, WAIT_MS)
  return (
    <EmptyState
      icon={Hourglass}
      title={t('forgotten.waiting', { seconds })}
      text={t('forgotten.nothingLost')}
    />
  )
}

function newChallenge() {
  return Array.from({ length: CHALLENGE_DIGITS }, () => Math.floor(Math.random() * 10))
}

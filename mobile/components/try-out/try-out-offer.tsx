import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { type Method, useChosenMethod } from '@/components/setup/method-choice'
import { useCameraProblem } from '@/components/tracking/camera-banner'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { tryOutStore } from '@/lib/stores/try-out'
import { useActions } from '@/lib/use-app'

/** Props for a row that starts the try-out of the method in use, which for the eyes is their practice. */
export function useTryOutOffer() {
  const { t } = useTranslation(['setup', 'eyes'])
  const { start } = useActions(tryOutStore)
  const words = useChosenMethod() === 'eyes' ? 'eyes:practice' : 'tryOut'
  const problem = useCameraProblem()
  return {
    icon: Star,
    label: t(`${words}.label`),
    description: problem?.reason ?? t(`${words}.description`),
    disabled: problem !== null,
    onSelect: () => start(),
  }
}

/** For the page of these methods. It is left out while another is in use. */
export function TryOutRow({ methods }: { methods: Method[] }) {
  const offer = useTryOutOffer()
  return methods.includes(useChosenMethod()) && <LinkRow {...offer} />
}

export function TryOutButton() {
  const { description, ...offer } = useTryOutOffer()
  return <Button {...offer} detail={description} variant="tinted" className="flex-1" />
}

import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/ui/button'
import { MorePanel } from './more-panel'

export function MoreKey(look: Pick<ButtonProps, 'className' | 'style'>) {
  const { t } = useTranslation('speak')
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        {...look}
        label={t('more')}
        icon={MessageCircleMore}
        stacked
        onSelect={() => setOpen(true)}
      />
      {open && <MorePanel onDone={() => setOpen(false)} />}
    </>
  )
}

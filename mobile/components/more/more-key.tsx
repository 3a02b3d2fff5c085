import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import { createContext, type ReactNode, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/ui/button'
import { MorePanel } from './more-panel'

const SetOpenContext = createContext<(open: boolean) => void>(() => {})

/** Around the key, which changes its place when a window is resized. The panel must stay open. */
export function WithMorePanel({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState(false)
  return (
    <SetOpenContext value={setOpen}>
      {children}
      {open && <MorePanel onDone={() => setOpen(false)} />}
    </SetOpenContext>
  )
}

export function MoreKey(look: Pick<ButtonProps, 'className' | 'style'>) {
  const { t } = useTranslation('speak')
  const setOpen = useContext(SetOpenContext)
  return (
    <Button
      {...look}
      label={t('more')}
      icon={MessageCircleMore}
      stacked
      onSelect={() => setOpen(true)}
    />
  )
}

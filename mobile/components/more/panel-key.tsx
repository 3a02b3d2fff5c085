import { Button, type ButtonProps } from '@/components/ui/button'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'

/** `onDone` closes the panel, and so returns to the message. */
export type PanelEntryProps = { onDone(): void }

export function PanelKey(button: ButtonProps) {
  const { short } = useLook()
  return (
    <Button stacked {...button} className={cn('grow', short ? 'basis-[15%]' : 'basis-[30%]')} />
  )
}

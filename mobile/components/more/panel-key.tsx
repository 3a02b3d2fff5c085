import { Button, type ButtonProps } from '@/components/ui/button'
import { useLook } from '@/components/ui/use-look'

/** `onDone` closes the panel, and so returns to the message. */
export type PanelEntryProps = { onDone(): void }

export function PanelKey(props: ButtonProps) {
  const { short, tablet } = useLook()
  return (
    <Button
      stacked={!tablet}
      {...props}
      className={short ? 'grow basis-[15%]' : 'grow basis-[30%]'}
    />
  )
}

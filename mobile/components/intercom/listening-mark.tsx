import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'
import { useStanding } from './use-standing'

/** On the Call key's corner: whether a Call would ring in another room. It is no target. */
export function ListeningMark() {
  const { kind, heard, icon, text } = useStanding()
  const { tablet } = useLook()
  if (kind === 'unpaired') return null
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      className={cn(
        'pointer-events-none absolute -right-1 -top-1 h-5 w-5 items-center justify-center rounded-full border tablet:h-7 tablet:w-7',
        heard ? 'border-accent bg-accent' : 'border-alert bg-card'
      )}>
      <Icon shape={icon} size={tablet ? 18 : 13} tone={heard ? 'on-accent' : 'alert'} />
    </View>
  )
}

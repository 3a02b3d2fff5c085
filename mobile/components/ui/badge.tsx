import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { Text } from './text'

export function Badge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null
  return (
    <View
      className={cn(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className
      )}>
      <Text variant="title" tone="on-accent" size={11}>
        {count}
      </Text>
    </View>
  )
}

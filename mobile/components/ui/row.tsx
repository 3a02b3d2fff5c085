import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/utils/cn'

export function Row({ className, ...props }: ViewProps) {
  return <View className={cn('flex-row gap-gutter', className)} {...props} />
}

export function Column({ className, ...props }: ViewProps) {
  return <View className={cn('gap-gutter', className)} {...props} />
}

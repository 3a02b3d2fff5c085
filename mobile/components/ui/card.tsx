import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { FitText } from './fit-text'
import { Text } from './text'

export const CARD_PADDING = 'px-3 py-2 tablet:px-5 tablet:py-3'

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('rounded-xl border border-divider bg-card', CARD_PADDING, className)}
      {...props}
    />
  )
}

export type Wording = { label: string; description?: string }

/** A title and its explanation, filling what is left of a row. */
export function CardText({ label, description }: Wording) {
  return (
    <View className="flex-1 gap-0.5">
      <FitText variant="heading" tone="ink" lines={5}>
        {label}
      </FitText>
      {description ? <Text variant="caption">{description}</Text> : null}
    </View>
  )
}

/** A small heading that stays on the same page as its controls. */
export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-gutter pt-1.5">
      <Text variant="caption" className="px-1 font-semibold">
        {label}
      </Text>
      {children}
    </View>
  )
}

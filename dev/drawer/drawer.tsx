import { type ReactNode, useState } from 'react'
import { Pressable, ScrollView, Text, View } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { cn } from '@/lib/utils/cn'

/** The developer's controls. They are no targets, so no access method can reach them. */
export function Drawer({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState(false)
  const top = initialWindowMetrics?.insets.top ?? 0

  if (!open) {
    return (
      <Text
        aria-hidden
        testID="dev-drawer"
        onPress={() => setOpen(true)}
        style={{ top }}
        className="absolute left-20 rounded-b-md bg-muted px-1 text-[10px] font-semibold leading-[14px] text-page">
        DEV
      </Text>
    )
  }
  return (
    <View style={{ top }} className="absolute bottom-0 left-0 w-80 bg-neutral-900">
      <ScrollView contentContainerClassName="gap-5 p-4">
        <DrawerButton label="Close the drawer" onPress={() => setOpen(false)} />
        {children}
      </ScrollView>
    </View>
  )
}

export function DrawerSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text className="text-xs font-semibold uppercase text-neutral-300">{title}</Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  )
}

type DrawerButtonProps = { label: string; on?: boolean; onPress(): void }

export function DrawerButton({ label, on, onPress }: DrawerButtonProps) {
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      onPress={() => onPress()}
      className={cn('rounded-lg px-3 py-2', on ? 'bg-amber-300' : 'bg-neutral-700')}>
      <Text className={cn('text-sm', on ? 'text-black' : 'text-white')}>{label}</Text>
    </Pressable>
  )
}

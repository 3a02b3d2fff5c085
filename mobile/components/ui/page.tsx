import type { ReactNode } from 'react'
import { View } from 'react-native'
import { speechStore } from '@/lib/stores/speech'
import { useAppStore } from '@/lib/use-app'
import { FitText } from './fit-text'
import { useLook } from './use-look'

export type PageProps = {
  title: string
  /** Takes the title's place, where height is scarce. */
  headline?: ReactNode
  children: ReactNode
}

/** The frame of a screen or a full dialog: a title beside the header's keys, then the content. */
export function Page({ title, headline, children }: PageProps) {
  return (
    <View className="flex-1 gap-gutter bg-page px-2 py-gutter tablet:px-3">
      <View className="h-target flex-row gap-gutter">
        {headline ?? (
          <FitText role="heading" variant="title" fill lines={2} className="ml-1">
            {title}
          </FitText>
        )}
        <HeaderKeySpace />
      </View>
      {children}
    </View>
  )
}

export function HeaderKeySpace() {
  const { width, speaking } = useHeaderKeys()
  const { gutter } = useLook()
  return <View style={{ width: (speaking ? 3 : 2) * (width + gutter) - gutter }} />
}

/** The width of each key in the header, and whether Stop is among them. */
export function useHeaderKeys() {
  return {
    width: useLook().tablet ? 128 : 78,
    speaking: useAppStore(speechStore, (speech) => speech.speaking),
  }
}

import { Image } from 'expo-image'
import { memo, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useLook } from '@/components/ui/use-look'
import { pictureStore } from '@/lib/stores/pictures'
import { PICTURE_GROUND_IN_DARK } from '@/lib/symbols/colours'
import type { Picture } from '@/lib/symbols/picture'
import { useActions } from '@/lib/use-app'

type SymbolPictureProps = { picture: Picture; size: number }

/**
 * It keeps its room while it loads, and also when it cannot be read. Memoised, since expo-image
 * makes a browser lay out the page at each render.
 */
export const SymbolPicture = memo(function SymbolPicture({ picture, size }: SymbolPictureProps) {
  const uri = useAddress(picture)
  const backgroundColor = useLook().theme === 'dark' ? PICTURE_GROUND_IN_DARK : undefined
  const frame = { width: size, height: size, borderRadius: size / 8 }
  return (
    <View
      aria-hidden
      testID="picture"
      className="pointer-events-none"
      style={[frame, { backgroundColor }]}>
      {uri && (
        <Image
          key={picture}
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          loading="eager"
          style={frame}
        />
      )}
    </View>
  )
})

function useAddress(picture: Picture) {
  const { peek, locate } = useActions(pictureStore)
  const [, setLocated] = useState<Picture>()
  const address = peek(picture)
  useEffect(() => {
    if (address !== undefined) return
    locate(picture).then(
      () => setLocated(picture),
      () => undefined
    )
  }, [address, locate, picture])
  return address
}

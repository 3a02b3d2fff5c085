import type { Device } from '@glancewell/core/contract/home'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { homeChoiceStore } from '@/lib/stores/home-choices'
import { useActions, useSetting } from '@/lib/use-app'

export function FavouriteKey({ device, disabled }: { device: Device; disabled?: boolean }) {
  const { t } = useTranslation('home')
  const { colours, tablet } = useLook()
  const { setFavourite } = useActions(homeChoiceStore)
  const [starred] = useSetting('starredDevices')
  const chosen = starred.includes(device.endpointId)
  return (
    <Tile
      role="switch"
      label={t('favourite', { name: device.name })}
      variant="function"
      chosen={chosen}
      disabled={disabled}
      onSelect={() => setFavourite(device.endpointId, !chosen)}
      className="w-16 items-center justify-center gap-0.5 tablet:w-24">
      <View aria-hidden>
        <Star
          size={tablet ? 24 : 18}
          color={chosen ? colours.accent : colours.ink}
          fill={chosen ? colours.accent : 'none'}
        />
      </View>
      <FitText centred size={tablet ? 16 : 12}>
        {t('favouriteShort')}
      </FitText>
    </Tile>
  )
}

import type { Colour, Device } from '@glancewell/core/contract/home'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { Tile } from '@/components/ui/tile'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'

/** The light's own colours, so they are the same in every theme. */
const SWATCHES: Record<Colour, string> = {
  warm_white: '#FFD9A0',
  white: '#FFFFFF',
  cool_white: '#D6E8FF',
  red: '#E5352B',
  orange: '#F58A1F',
  yellow: '#F7DC2A',
  green: '#35B24A',
  turquoise: '#2CCFC4',
  blue: '#2D5BE3',
  purple: '#9440D9',
  pink: '#F472B6',
}

export function ColourControl({ device, colours }: { device: Device; colours: Colour[] }) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const { endpointId, state } = device
  return (
    <Row role="radiogroup" aria-label={t('action.colour')} className="h-20 tablet:h-24">
      {colours.map((value) => (
        <Tile
          key={value}
          role="radio"
          label={t(`colour.${value}`)}
          chosen={state.power && state.colour === value}
          onSelect={() => send({ endpointId, action: 'colour', value })}
          className="flex-1 items-center justify-center gap-1 px-1">
          <View
            className="h-7 w-7 rounded-full border border-edge"
            style={{ backgroundColor: SWATCHES[value] }}
          />
          <FitText centred>{t(`colour.${value}`)}</FitText>
        </Tile>
      ))}
    </Row>
  )
}

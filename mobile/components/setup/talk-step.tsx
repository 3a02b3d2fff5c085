import CaseLower from 'lucide-react-native/icons/case-lower'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Shapes from 'lucide-react-native/icons/shapes'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { ChoiceMark, ToggleRow } from '@/components/ui/choice-row'
import { EvenGrid } from '@/components/ui/even-grid'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { isSimple, usesSymbols } from '@/lib/controls'
import { type Profile, usesEyes } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'
import { useSideways } from './use-sideways'

const FULL_SCREEN = { simpleTiles: 0, scanEachTile: false } as const
const PICTURES = { activeKeyboard: 'symbols', sayEachSymbol: true, fasterTyping: false } as const

const SETTINGS = {
  letters: { ...FULL_SCREEN, activeKeyboard: 'qwerty', sayEachSymbol: false },
  pictures: { ...FULL_SCREEN, ...PICTURES },
  few: { ...PICTURES, simpleTiles: 6, scanEachTile: true },
} satisfies Record<string, Partial<Profile>>

const WAYS = [
  { name: 'letters', icon: CaseLower, sample: ['a', 'b', 'c', 'd'] },
  { name: 'pictures', icon: Shapes, sample: ['i', 'want', 'eat', 'drink'] },
  { name: 'few', icon: LayoutGrid, sample: ['yes', 'no'] },
] as const

export function TalkStep() {
  const { t } = useTranslation(['setup', 'settings'])
  const { short } = useLook()
  const sideways = useSideways()
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)
  const chosen = isSimple(profile) ? 'few' : usesSymbols(profile) ? 'pictures' : 'letters'

  return (
    <>
      <EvenGrid role="radiogroup" aria-label={t('talk.title')} columns={sideways ? WAYS.length : 1}>
        {WAYS.map(({ name, icon, sample }) => {
          const [label, description] = [t(`talk.${name}.label`), t(`talk.${name}.description`)]
          return (
            <Tile
              key={name}
              role="radio"
              {...{ label, icon }}
              detail={description}
              chosen={name === chosen}
              onSelect={() => update(SETTINGS[name])}
              className="flex-1 px-3 pb-2 tablet:px-5 tablet:pb-5">
              <Row className={`items-center ${short ? 'h-24' : 'h-16 tablet:h-28'}`}>
                <TileText label={label} description={description} tone="ink" />
                <ChoiceMark chosen={name === chosen} />
              </Row>
              <Sample keys={sample} lettered={name === 'letters'} across={sideways ? 2 : 4} />
            </Tile>
          )
        })}
      </EvenGrid>
      {profile.accessMethod !== 'touch' && !usesEyes(profile) && (
        // It keeps its room, so that no choice moves under the pointer.
        <View className="h-16 tablet:h-24">
          {chosen === 'letters' && (
            <ToggleRow
              label={t('settings:items.fasterTyping.label')}
              description={t('talk.faster')}
              value={profile.fasterTyping}
              onChange={(fasterTyping) => update({ fasterTyping })}
              fill
            />
          )}
        </View>
      )}
    </>
  )
}

const MOST_KEYS = 4

type SampleProps = { keys: readonly string[]; lettered: boolean; across: number }

/** What its keys look like, for someone who does not read. */
function Sample({ keys, lettered, across }: SampleProps) {
  const { gutter } = useLook()
  const [box, measured] = useBox()
  const share = (room: number, count: number) => Math.floor((room + gutter) / count - gutter) - 1
  const side = box && Math.min(share(box.width, across), share(box.height, MOST_KEYS / across))
  return (
    <View {...measured} aria-hidden className="flex-1">
      {side !== null && side > 0 && (
        <Row className="absolute flex-wrap" style={{ width: across * (side + gutter) }}>
          {keys.map((name) => (
            <View
              key={name}
              className="items-center justify-center rounded-lg border border-divider bg-page"
              style={{ width: side, height: side }}>
              {lettered ? (
                <Text variant="label" tone="ink" size={Math.round(side * 0.55)}>
                  {name}
                </Text>
              ) : (
                <SymbolPicture picture={`drawing:${name}`} size={Math.round(side * 0.8)} />
              )}
            </View>
          ))}
        </Row>
      )}
    </View>
  )
}

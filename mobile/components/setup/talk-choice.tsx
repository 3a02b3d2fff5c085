import CaseLower from 'lucide-react-native/icons/case-lower'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Shapes from 'lucide-react-native/icons/shapes'
import { useTranslation } from 'react-i18next'
import { Chips } from '@/components/ui/chips'
import { FitText } from '@/components/ui/fit-text'
import { useLook } from '@/components/ui/use-look'
import { isSimple, usesSymbols } from '@/lib/controls'
import type { Profile } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore } from '@/lib/use-app'

const FULL_SCREEN = { simpleTiles: 0, scanEachTile: false } as const
const PICTURES = { activeKeyboard: 'symbols', sayEachSymbol: true } as const

const WAYS = {
  letters: { ...FULL_SCREEN, activeKeyboard: 'qwerty', sayEachSymbol: false },
  pictures: { ...FULL_SCREEN, ...PICTURES },
  few: { ...PICTURES, simpleTiles: 6, scanEachTile: true },
} satisfies Record<string, Partial<Profile>>

const OPTIONS = [
  { value: 'letters', icon: CaseLower },
  { value: 'pictures', icon: Shapes },
  { value: 'few', icon: LayoutGrid },
] as const

/** It shares a step with the voice, so that someone who types has nothing more to select. */
export function TalkChoice() {
  const { t } = useTranslation('setup')
  const { short } = useLook()
  const { update } = useActions(profileStore)
  const way = useAppStore(profileStore, ({ profile }): keyof typeof WAYS =>
    isSimple(profile) ? 'few' : usesSymbols(profile) ? 'pictures' : 'letters'
  )
  return (
    <>
      <FitText role="heading" variant={short ? 'heading' : 'title'} className="mx-1">
        {t('talk.title')}
      </FitText>
      <Chips
        label={t('talk.title')}
        options={OPTIONS.map((option) => ({ ...option, label: t(`talk.${option.value}`) }))}
        value={way}
        onChange={(value) => update(WAYS[value])}
        className={short ? '' : 'mb-2 h-16 tablet:mb-4 tablet:h-20'}
      />
    </>
  )
}

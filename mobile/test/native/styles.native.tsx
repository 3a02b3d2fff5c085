import { THEMES } from '@glancewell/core/palette'
import postcss from 'postcss'
import { View } from 'react-native'
import {
  INTERNAL_SET,
  native,
  render,
  screen,
  setupAllComponents,
} from 'react-native-css-interop/test'
import tailwind from 'tailwindcss'
import { ThemeFrame } from '@/components/shell/theme-frame'
import { createFaceCamera } from '@/lib/device/face'
import { AppContext } from '@/lib/use-app'
import { createTestDevice } from '../support/test-app'

async function compileClasses() {
  // The preset reads this as it loads.
  process.env.NATIVEWIND_OS = 'ios'
  const { default: config } = jest.requireActual('@/tailwind.config')
  const { css, root } = await postcss([tailwind(config)]).process(
    '@tailwind base; @tailwind utilities;',
    { from: undefined }
  )
  const names = new Set()
  root.walkRules(/^\./, ({ selector }) => void names.add(selector.slice(1).replaceAll('\\', '')))
  return { css, names: [...names] }
}

test('on a tablet, every class in use gives lengths and colours that React Native takes', async () => {
  const { css, names } = await compileClasses()
  const face = { ...createFaceCamera(), checkPermission: () => new Promise(() => {}) }
  const app = await (await createTestDevice({ face })).launch()
  setupAllComponents()
  native.vh[INTERNAL_SET](1000)
  render(
    <AppContext value={app}>
      <ThemeFrame>
        {names.map((name) => (
          <View key={name} testID={name} className={name} />
        ))}
      </ThemeFrame>
    </AppContext>,
    { css, cssOptions: { inlineRem: 16 } }
  )
  const styleOf = (name) => screen.getByTestId(name, { hidden: true }).props.style ?? {}

  expect(['min-h-target', 'border', 'bg-card', 'tablet:h-20'].map(styleOf)).toEqual([
    { minHeight: 60 },
    { borderWidth: 1 },
    { backgroundColor: THEMES.light.card },
    { height: 80 },
  ])
  const isWebOnly = ([property, value]) =>
    /width|height|gap|margin|padding|inset/i.test(property) && !/^-?[\d.]+%?$/.test(value)
  expect(names.filter((name) => Object.entries(styleOf(name)).some(isWebOnly))).toEqual([])
})

import { THEMES } from '@glancewell/core/palette'
import type { Config } from 'tailwindcss'
import { TABLET_SIDE } from './lib/theme'

export default {
  darkMode: 'class',
  // Otherwise a browser sets fifty variables on every element, which triples the time to style it.
  experimental: { optimizeUniversalDefaults: true },
  content: ['./root.tsx', './{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  theme: {
    screens: {
      tablet: { raw: `(min-width: ${TABLET_SIDE}px) and (min-height: ${TABLET_SIDE}px)` },
    },
    extend: {
      colors: Object.fromEntries(Object.keys(THEMES.light).map((name) => [name, `var(--${name})`])),
      borderWidth: { DEFAULT: 'var(--outline)' },
      spacing: { gutter: 'var(--gutter)', target: 'var(--target)' },
    },
  },
} satisfies Config

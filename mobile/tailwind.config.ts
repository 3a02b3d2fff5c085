import type { Config } from 'tailwindcss'
import { THEMES } from './lib/theme'

export default {
  darkMode: 'class',
  content: ['./root.tsx', './{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(THEMES.light).map((name) => [name, `var(--${name})`])),
      borderWidth: { DEFAULT: 'var(--outline)' },
    },
  },
} satisfies Config

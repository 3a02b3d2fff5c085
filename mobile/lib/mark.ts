import { THEMES } from '@glancewell/core/palette'

/** A speech bubble that is also an eye. `scale` is the share of the square that it fills. */
export function markSvg({ radius = 22, scale = 0.8 } = {}) {
  const { accent, card } = THEMES.light
  const margin = 50 * (1 - scale)
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${radius}" fill="${accent}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="M9 48C18 31 33 22 50 22s32 9 41 26C82 65 67 74 50 74q-5 0-9.5-1L23 83l3.5-16C19 63 13 56 9 48Z"
        fill="${card}" stroke="${card}" stroke-width="4" stroke-linejoin="round"/>
      <circle cx="54" cy="48" r="17" fill="${accent}"/>
      <circle cx="60.5" cy="41.5" r="5.5" fill="${card}"/>
    </g>
  </svg>`
}

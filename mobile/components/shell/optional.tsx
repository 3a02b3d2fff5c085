import type { ReactNode } from 'react'
import type { Control } from '@/lib/controls'
import { useShows } from '@/lib/use-app'

/** Around a key that a supporter may hide. */
export function Optional({ control, children }: { control: Control; children: ReactNode }) {
  return useShows(control) && children
}

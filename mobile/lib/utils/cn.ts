import { type ClassValue, clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const merge = extendTailwindMerge({
  extend: { theme: { spacing: ['gutter', 'target'] } },
})

export function cn(...classes: ClassValue[]) {
  return merge(clsx(classes))
}

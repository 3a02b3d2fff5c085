import type { i18n } from 'i18next'
import type { en } from '@/locales/en'

type Reason = keyof typeof en.backup.refusals

/** A file that cannot be taken, with a cause that the user can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: Reason,
    readonly details: Record<string, string | number> = {}
  ) {
    super(code)
  }
}

/** Any other error is put down to the device, and its text is never shown. */
export function describeRefusal(error: unknown, { t }: i18n): string {
  const { code, details } = error instanceof Refusal ? error : new Refusal('deviceFailed')
  return t(`backup:refusals.${code}`, { replace: details })
}

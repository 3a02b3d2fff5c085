import type { Secrets } from '@/lib/services'

export const browserSecrets: Secrets = {
  read: async (name) => localStorage.getItem(`secret:${name}`),
  write: async (name, value) => localStorage.setItem(`secret:${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret:${name}`),
}

export interface Expiring {
  expiresAt: Date
}

export function isLive(row: Expiring | undefined): boolean {
  return row !== undefined && row.expiresAt > new Date()
}

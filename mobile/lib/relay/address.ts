export type AddressProblem = 'invalid' | 'insecure'

const HOME_NETWORK_HOST =
  /^(localhost|\[::1\]|.+\.(local|home\.arpa)|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/

/** Tokens travel in the clear over http, so only an address inside the home may use it. */
export function readRelayAddress(typed: string): { address: string } | { problem: AddressProblem } {
  const text = typed.trim()
  const url = parseUrl(text.includes('://') ? text : `https://${text}`)
  if (!url || /\s/.test(text) || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    return { problem: 'invalid' }
  }
  if (url.protocol === 'http:' && !isInsideHome(url.hostname)) {
    return { problem: 'insecure' }
  }
  return { address: url.origin + url.pathname.replace(/(\/link)?\/*$/, '') }
}

export function isInsideHome(host: string) {
  return HOME_NETWORK_HOST.test(host)
}

export function parseUrl(text: string, base?: string) {
  try {
    return new URL(text, base)
  } catch {
    return null
  }
}

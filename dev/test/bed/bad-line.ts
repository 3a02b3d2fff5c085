import axios, { AxiosError } from 'axios'
import { onTestFinished } from 'vitest'

export const STALLS_MS = [300, 900, 1900, 2900, 3100, 7000, 20_000, 60_000]
const overHttp = axios.getAdapter('http')
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms))

/**
 * Stands between the app and the relay's instances. Each way, a message may stall, which reorders
 * them, or be lost with or without an error. A request may arrive twice, and the relay may never
 * learn that the app has hung up.
 */
export function layBadLine(instances, { chance, pick }) {
  let clear
  const cleared = new Promise((resolve) => (clear = resolve))
  const stall = (ms) => Promise.race([sleep(ms), cleared])
  /** `clear` delivers all that is still stalled. */
  const line = { address: instances[0].url, faultRate: 0, stepStallMs: 0, clear }

  async function travel() {
    if (!chance(line.faultRate)) return
    if (chance(0.7)) return stall(pick(STALLS_MS))
    if (chance(0.5)) throw new AxiosError('The line dropped.', 'ECONNRESET')
    await new Promise(() => {})
  }

  async function carry(request) {
    const signal = chance(line.faultRate) ? request.signal : undefined
    const isStep = request.headers.has('x-permit')
    await (isStep && line.stepStallMs ? stall(line.stepStallMs) : travel())
    const reply = await overHttp({ ...request, baseURL: pick(instances).url, signal, timeout: 0 })
    await travel()
    return reply
  }

  async function timeOut({ timeout }) {
    await sleep(timeout)
    throw new AxiosError('No answer came.', 'ECONNABORTED')
  }

  const { adapter } = axios.defaults
  axios.defaults.adapter = (request) => {
    // The relay's own calls to the home share axios with the app.
    if (request.baseURL !== line.address) return overHttp(request)
    const copies = chance(line.faultRate) ? [request, request] : [request]
    return Promise.race([...copies.map(carry), timeOut(request)])
  }
  onTestFinished(() => void (axios.defaults.adapter = adapter))
  return line
}

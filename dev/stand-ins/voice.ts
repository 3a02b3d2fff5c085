import type { Services, SpeechEngine } from '@/lib/services'
import type { Permission, PermissionStatus } from '@/lib/speech/audio'
import { humOf } from './hum'

const PERSONAL_VOICE = {
  id: 'personal',
  name: 'My voice',
  language: 'en-US',
  enhanced: false,
  personal: true,
}

const SWITCHES = { iPhone: false, allows: true, talking: true }

export type VoiceStandIn = ReturnType<typeof createVoiceStandIn>['controls']

/**
 * A microphone that hears a hum, the system's permission sheets, and what only an iPhone has: a
 * Personal Voice and a way into phone calls.
 */
export function createVoiceStandIn(engine: SpeechEngine, switches: Partial<typeof SWITCHES>) {
  const controls = { ...SWITCHES, ...switches, asked: [] as string[], sendsToCalls: false }
  let startedAt = 0

  function permission(name: string, isSupported: () => boolean): Permission {
    const key = `permission-${name}`
    const check = async () =>
      (isSupported() ? (localStorage[key] ?? 'undetermined') : 'unsupported') as PermissionStatus
    return {
      check,
      request() {
        controls.asked.push(name)
        localStorage[key] = controls.allows ? 'granted' : 'denied'
        return check()
      },
    }
  }

  const personalVoice = permission('personalVoice', () => controls.iPhone)
  const services = {
    personalVoice,
    phoneCalls: {
      ...permission('phoneCalls', () => controls.iPhone),
      sendAudio: async (on) => void (controls.sendsToCalls = on),
    },
    microphone: {
      ...permission('microphone', () => true),
      start: async () => void (startedAt = performance.now()),
      level: () => (controls.talking ? -25 + 10 * Math.sin(performance.now() / 150) : -70),
      stop: async () => humOf(performance.now() - startedAt),
    },
    speech: {
      ...engine,
      async listVoices() {
        const voices = await engine.listVoices()
        return (await personalVoice.check()) === 'granted' ? [...voices, PERSONAL_VOICE] : voices
      },
    },
  } satisfies Partial<Services>

  return { services, controls }
}

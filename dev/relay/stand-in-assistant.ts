import type { Language } from '@glancewell/core/contract/assistant'
import { createAssistant } from '../../relay-server/src/adapters'
import type { Forecasts } from '../../relay-server/src/adapters/open-meteo'
import type { Hub, NextTurn } from '../../relay-server/src/adapters/types'
import { createFurnishedHome, type FurnishedHome } from './stand-in-home'
import { signInPage, standInSignIn } from './stand-in-sign-in'

export { STAND_IN_CODE, TEST_LOGIN } from './stand-in-sign-in'

type Samples = { weather: string; door: string; locked: string; headlines: string[] }

const SAMPLES: Record<Language, Samples> = {
  en: {
    weather: 'Now: sunny, 18°C. Tomorrow: rain, 9°C to 15°C.',
    door: 'front door',
    locked: 'The front door is locked.',
    headlines: ['Town library stays open late.', 'Otters return to the river.'],
  },
  es: {
    weather: 'Ahora: soleado, 18 °C. Mañana: lluvia, 9 °C a 15 °C.',
    door: 'puerta',
    locked: 'La puerta está cerrada con llave.',
    headlines: ['La biblioteca amplía su horario.', 'Las nutrias vuelven al río.'],
  },
  fr: {
    weather: 'En ce moment : ensoleillé, 18 °C. Demain : pluie, 9 °C à 15 °C.',
    door: 'porte',
    locked: 'La porte est verrouillée.',
    headlines: ['La bibliothèque ferme plus tard.', 'Les loutres reviennent dans la rivière.'],
  },
  de: {
    weather: 'Jetzt: sonnig, 18 °C. Morgen: Regen, 9 °C bis 15 °C.',
    door: 'haustür',
    locked: 'Die Haustür ist abgeschlossen.',
    headlines: ['Die Stadtbücherei öffnet länger.', 'Die Otter sind zurück im Fluss.'],
  },
}

const forecasts: Forecasts = async ({ unit }) => {
  const [low, now, high] = unit === 'celsius' ? [8, 12, 16] : [46, 54, 61]
  return {
    now: { condition: 'partlycloudy', temperature: now },
    today: { condition: 'showers', templow: low, temperature: high },
    tomorrow: { condition: 'sunny', templow: low, temperature: high },
  }
}

/** The real assistant over a stand-in hub, which gives each household its own furnished home. */
export function createStandInAssistant(nextTurn: NextTurn) {
  const headlines = async (language: Language) => SAMPLES[language].headlines
  return {
    assistant: createAssistant({ hub: createHub(), headlines, forecasts, nextTurn }),
    signInPage,
  }
}

function createHub(): Hub {
  const homes = new Map<string, FurnishedHome>()
  function homeOf({ id }: { id: string }) {
    const home = homes.get(id) ?? createFurnishedHome()
    homes.set(id, home)
    return home
  }
  return {
    ...standInSignIn,
    listDevices: async (household) => homeOf(household).list(),
    command: async (household, command) => homeOf(household).carryOut(command),
    tell: async (_household, topic, { language }) =>
      topic === 'weather' ? SAMPLES[language].weather : undefined,
    converse: async (_household, text, { language }) =>
      text.toLowerCase().includes(SAMPLES[language].door) ? SAMPLES[language].locked : undefined,
    revoke: async ({ id }) => void homes.delete(id),
    close: async () => homes.clear(),
  }
}

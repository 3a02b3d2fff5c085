import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Resvg } from '@resvg/resvg-js'
import { WaveFile } from 'wavefile'
import { markSvg } from '../lib/mark'

const ASSETS = join(__dirname, '../assets')

const IMAGES = {
  icon: { side: 1024, radius: 0, scale: 0.78 },
  'adaptive-icon': { side: 1024, radius: 0, scale: 0.52 },
  splash: { side: 512, radius: 50, scale: 0.72 },
  favicon: { side: 64, radius: 22, scale: 0.9 },
}

for (const [name, { side, ...shape }] of Object.entries(IMAGES)) {
  const image = new Resvg(markSvg(shape), { fitTo: { mode: 'width', value: side } }).render()
  writeFileSync(join(ASSETS, `images/${name}.png`), image.asPng())
}

const SAMPLES_PER_SECOND = 22_050
const SOUNDS = {
  chime: {
    seconds: 0.7,
    peak: 19_000,
    notes: [
      { hertz: 988, startsAt: 0 },
      { hertz: 784, startsAt: 0.22 },
    ],
  },
  enter: { seconds: 0.04, peak: 4000, notes: [{ hertz: 587, startsAt: 0 }] },
  select: { seconds: 0.11, peak: 8000, notes: [{ hertz: 1175, startsAt: 0 }] },
}

for (const [name, { seconds, peak, notes }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: SAMPLES_PER_SECOND * seconds }, (_, index) => {
    const at = index / SAMPLES_PER_SECOND
    const level = notes.reduce((sum, { hertz, startsAt }) => sum + bell(hertz, at - startsAt), 0)
    return Math.round(peak * level * Math.min(1, (seconds - at) * 20))
  })
  const sound = new WaveFile()
  sound.fromScratch(1, SAMPLES_PER_SECOND, '16', samples)
  writeFileSync(join(ASSETS, `sounds/${name}.wav`), sound.toBuffer())
}

function bell(hertz: number, seconds: number) {
  if (seconds < 0) return 0
  const phase = 2 * Math.PI * hertz * seconds
  const loudness = Math.min(1, seconds * 200) * Math.exp(-6 * seconds)
  return loudness * (Math.sin(phase) + 0.3 * Math.sin(2 * phase))
}

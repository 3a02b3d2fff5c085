import { WaveFile } from 'wavefile'

const SAMPLE_RATE = 8000

/** A real WAV file of one steady note. */
export function humOf(ms: number, hertz = 220) {
  const samples = Array.from({ length: Math.round((SAMPLE_RATE * ms) / 1000) }, (_, index) =>
    Math.round(8000 * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE))
  )
  const file = new WaveFile()
  file.fromScratch(1, SAMPLE_RATE, '16', samples)
  return file.toBuffer()
}

/** Each note is its pitch in hertz and its start in seconds. */
const TUNES = {
  ring: {
    seconds: 2.2,
    notes: [
      [988, 0],
      [784, 0.35],
      [988, 0.7],
      [784, 1.05],
    ],
  },
  warning: {
    seconds: 8,
    notes: [
      [523, 0],
      [440, 0.35],
      [349, 0.7],
    ],
  },
  message: {
    seconds: 0.8,
    notes: [
      [784, 0],
      [1175, 0.35],
    ],
  },
}
const NOTE_SECONDS = 0.35

/** Browsers allow sound only after a press, and may take it away, as for a phone call. */
export function createSound(onChange) {
  let context
  let repeating

  function play(name, loop = false) {
    const source = new AudioBufferSourceNode(context, { buffer: record(context, name), loop })
    source.connect(context.destination)
    source.start()
    navigator.vibrate?.([300, 100, 300])
    return source
  }

  const isAudible = () => context?.state === 'running'

  return {
    isAudible,
    turnOn() {
      // Without this, an iPhone's silent switch mutes the page.
      if (navigator.audioSession) navigator.audioSession.type = 'playback'
      context ??= Object.assign(new AudioContext(), { onstatechange: onChange })
      context.resume().then(onChange, onChange)
    },
    turnOff: () => void context.suspend(),
    playOnce: (name) => void (isAudible() && play(name)),
    /** The tune loops by itself, so it needs no timer. With no name, it stops. */
    repeat(name) {
      if (name === repeating?.name) return
      repeating?.source.stop()
      repeating = name && { name, source: play(name, true) }
    },
  }
}

function record({ sampleRate }, name) {
  const { seconds, notes } = TUNES[name]
  const buffer = new AudioBuffer({ length: Math.round(seconds * sampleRate), sampleRate })
  for (const [pitch, start] of notes) {
    const note = Float32Array.from({ length: NOTE_SECONDS * sampleRate }, (_, index) => {
      const time = index / sampleRate
      const loudness = Math.min(1, time * 200) * Math.sqrt(1 - time / NOTE_SECONDS)
      return loudness * Math.sin(2 * Math.PI * pitch * time)
    })
    buffer.copyToChannel(note, 0, Math.round(start * sampleRate))
  }
  return buffer
}

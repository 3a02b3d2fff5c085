import { createAudioPlayer } from 'expo-audio'
import type { PlayRequest, RecordingPlayer } from '@/lib/speech/audio'
import type { UserFiles } from '@/lib/user-files'

export function createRecordingPlayer(userFiles: UserFiles): RecordingPlayer {
  let stops = 0
  let release: (() => void) | undefined

  function stop() {
    stops++
    release?.()
    release = undefined
  }

  return {
    stop,
    play(path, request) {
      stop()
      const stopsBefore = stops
      userFiles
        .locate(path)
        .then((uri) => {
          if (stops !== stopsBefore) return
          if (uri) release = playFrom(uri, request)
          else request.onError({ code: 'recording_missing' })
        })
        .catch(request.onError)
    },
  }
}

function playFrom(uri: string, { volume, onStart, onDone, onError }: PlayRequest) {
  // A player that ends would otherwise close the audio session, and cut off the speech after it.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true, updateInterval: 100 })
  let stage: 'loading' | 'starting' | 'playing' = 'loading'
  player.volume = volume

  function begin() {
    stage = 'starting'
    try {
      player.play()
    } catch (cause) {
      onError(cause)
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError({ code: 'recording_unplayable' })
    else if (status.didJustFinish) onDone()
    else if (stage === 'loading' && status.isLoaded) begin()
    else if (stage === 'starting' && status.playing) {
      stage = 'playing'
      onStart(status.duration * 1000)
    }
  })

  return () => {
    subscription.remove()
    player.pause()
    player.remove()
    player.release()
  }
}

import { type AudioPlayer, createAudioPlayer } from 'expo-audio'
import enter from '@/assets/sounds/enter.wav'
import select from '@/assets/sounds/select.wav'
import type { SoundName } from '@/lib/services'

const SOUNDS = { enter, select }
const players: Partial<Record<SoundName, AudioPlayer>> = {}

export function playSound(name: SoundName) {
  // A player that ends would otherwise close the audio session, and cut off speech.
  const player = (players[name] ??= createAudioPlayer(SOUNDS[name], {
    keepAudioSessionActive: true,
  }))
  void player.seekTo(0).finally(() => player.play())
}

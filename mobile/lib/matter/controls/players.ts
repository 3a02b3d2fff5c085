import type { RemoteKey } from '@glancewell/core/contract/home'
import { KeypadInput } from '@matter/types/clusters/keypad-input'
import { LevelControl } from '@matter/types/clusters/level-control'
import { MediaPlayback } from '@matter/types/clusters/media-playback'
import { AT_ONCE, type Controls, invoke, levelAsPercent, levelFor, power } from './control'

const { CecKeyCode } = KeypadInput

const KEY_CODES: Partial<Record<RemoteKey, KeypadInput.CecKeyCode>> = {
  up: CecKeyCode.Up,
  down: CecKeyCode.Down,
  left: CecKeyCode.Left,
  right: CecKeyCode.Right,
  ok: CecKeyCode.Select,
  back: CecKeyCode.Exit,
  home: CecKeyCode.RootMenu,
  channel_up: CecKeyCode.ChannelUp,
  channel_down: CecKeyCode.ChannelDown,
  volume_up: CecKeyCode.VolumeUp,
  volume_down: CecKeyCode.VolumeDown,
  mute: CecKeyCode.Mute,
}

export const SPEAKER_CONTROLS: Controls = {
  volume: {
    offered: ({ level }) => level,
    read: (speaker) => ({ volume: levelAsPercent(speaker) }),
    requests(percent, endpoint) {
      const fields = { ...AT_ONCE, level: levelFor(percent, endpoint) }
      return [invoke({ endpoint, cluster: LevelControl, command: 'moveToLevel', fields })]
    },
  },
  // A Matter speaker that is "off" is muted.
  mute: {
    offered: power.offered,
    read: ({ onOff }) => ({ mute: !onOff?.onOff }),
    requests: (mute, speaker) => power.requests(!mute, speaker),
  },
}

export const TV_CONTROLS: Controls = {
  power,
  play: {
    offered: ({ playback }) => playback,
    read: ({ playback }) => ({
      play: playback?.currentState === MediaPlayback.PlaybackState.Playing,
    }),
    requests: (play, endpoint) => [
      invoke({ endpoint, cluster: MediaPlayback, command: play ? 'play' : 'pause' }),
    ],
  },
  key: {
    offered: ({ descriptor }) => descriptor?.serverList?.includes(KeypadInput.id),
    read: () => ({ keys: Object.keys(KEY_CODES) as RemoteKey[] }),
    requests(key, endpoint) {
      const keyCode = KEY_CODES[key]
      if (keyCode === undefined) return []
      return [invoke({ endpoint, cluster: KeypadInput, command: 'sendKey', fields: { keyCode } })]
    },
  },
}

import { Endpoint } from '@matter/node'
import { BridgedDeviceBasicInformationServer } from '@matter/node/behaviors/bridged-device-basic-information'
import { ColorControlServer } from '@matter/node/behaviors/color-control'
import { FanControlServer } from '@matter/node/behaviors/fan-control'
import { KeypadInputServer } from '@matter/node/behaviors/keypad-input'
import { MediaPlaybackServer } from '@matter/node/behaviors/media-playback'
import { ThermostatServer } from '@matter/node/behaviors/thermostat'
import { ThermostatUserInterfaceConfigurationServer } from '@matter/node/behaviors/thermostat-user-interface-configuration'
import { WindowCoveringServer } from '@matter/node/behaviors/window-covering'
import { BasicVideoPlayerDevice } from '@matter/node/devices/basic-video-player'
import { DimmableLightDevice } from '@matter/node/devices/dimmable-light'
import { DoorLockDevice } from '@matter/node/devices/door-lock'
import { ExtendedColorLightDevice } from '@matter/node/devices/extended-color-light'
import { FanDevice } from '@matter/node/devices/fan'
import { OnOffPlugInUnitDevice } from '@matter/node/devices/on-off-plug-in-unit'
import { SpeakerDevice } from '@matter/node/devices/speaker'
import { ThermostatDevice } from '@matter/node/devices/thermostat'
import { WindowCoveringDevice } from '@matter/node/devices/window-covering'
import { AggregatorEndpoint } from '@matter/node/endpoints/aggregator'
import { ColorControl } from '@matter/types/clusters/color-control'
import { DoorLock } from '@matter/types/clusters/door-lock'
import { FanControl } from '@matter/types/clusters/fan-control'
import { KeypadInput } from '@matter/types/clusters/keypad-input'
import { MediaPlayback } from '@matter/types/clusters/media-playback'
import { Thermostat } from '@matter/types/clusters/thermostat'

const { PlaybackState } = MediaPlayback

class Playback extends MediaPlaybackServer {
  override play() {
    return this.become(PlaybackState.Playing)
  }
  override pause() {
    return this.become(PlaybackState.Paused)
  }
  override stop() {
    return this.become(PlaybackState.NotPlaying)
  }
  become(state: MediaPlayback.PlaybackState) {
    this.state.currentState = state
    return { status: MediaPlayback.Status.Success }
  }
}

/** It has no tuner. */
class Keypad extends KeypadInputServer {
  override sendKey({ keyCode }: KeypadInput.SendKeyRequest) {
    const { CecKeyCode, Status } = KeypadInput
    const isChannel = keyCode === CecKeyCode.ChannelUp || keyCode === CecKeyCode.ChannelDown
    return { status: isChannel ? Status.UnsupportedKey : Status.Success }
  }
}

/** matter.js's own reference devices, each as the one part of its node. */
export const DEVICE_TYPES = {
  lamp: () =>
    new Endpoint(
      ExtendedColorLightDevice.with(
        ColorControlServer.with('HueSaturation', 'Xy', 'ColorTemperature')
      ),
      {
        levelControl: { currentLevel: 152 },
        colorControl: {
          colorMode: ColorControl.ColorMode.ColorTemperatureMireds,
          enhancedColorMode: ColorControl.EnhancedColorMode.ColorTemperatureMireds,
          colorTemperatureMireds: 370,
          colorTempPhysicalMinMireds: 153,
          colorTempPhysicalMaxMireds: 454,
          coupleColorTempToLevelMinMireds: 153,
        },
      }
    ),
  plug: () => new Endpoint(OnOffPlugInUnitDevice),
  fan: () =>
    new Endpoint(FanDevice.with(FanControlServer.with('Rocking')), {
      fanControl: {
        fanModeSequence: FanControl.FanModeSequence.OffLowMedHigh,
        percentCurrent: 0,
        percentSetting: 30,
        rockSupport: { rockLeftRight: true },
        rockSetting: {},
      },
    }),
  blind: () =>
    new Endpoint(
      WindowCoveringDevice.with(WindowCoveringServer.with('Lift', 'PositionAwareLift')),
      {
        windowCovering: { currentPositionLiftPercent100ths: 10_000 },
      }
    ),
  thermostat: () =>
    new Endpoint(ThermostatDevice.with(ThermostatServer.with('Heating')), {
      thermostat: {
        systemMode: Thermostat.SystemMode.Heat,
        controlSequenceOfOperation: Thermostat.ControlSequenceOfOperation.HeatingOnly,
        localTemperature: 1950,
        occupiedHeatingSetpoint: 2000,
      },
    }),
  'heat-pump': () =>
    new Endpoint(
      ThermostatDevice.with(
        ThermostatServer.with('Heating', 'Cooling', 'AutoMode'),
        ThermostatUserInterfaceConfigurationServer
      ),
      {
        thermostat: {
          systemMode: Thermostat.SystemMode.Auto,
          controlSequenceOfOperation: Thermostat.ControlSequenceOfOperation.CoolingAndHeating,
          minSetpointDeadBand: 20,
          occupiedHeatingSetpoint: 2000,
          occupiedCoolingSetpoint: 2333,
        },
        thermostatUserInterfaceConfiguration: { temperatureDisplayMode: 1, keypadLockout: 0 },
      }
    ),
  speaker: () =>
    new Endpoint(SpeakerDevice, { onOff: { onOff: true }, levelControl: { currentLevel: 76 } }),
  tv: () =>
    new Endpoint(BasicVideoPlayerDevice.with(Playback, Keypad), {
      mediaPlayback: { currentState: PlaybackState.Paused },
    }),
  bridge: () =>
    new Endpoint(AggregatorEndpoint, {
      parts: ['Desk lamp', 'Hall light'].map(
        (nodeLabel) =>
          new Endpoint(DimmableLightDevice.with(BridgedDeviceBasicInformationServer), {
            bridgedDeviceBasicInformation: { nodeLabel, reachable: true },
          })
      ),
    }),
  lock: () =>
    new Endpoint(DoorLockDevice, {
      doorLock: {
        lockState: DoorLock.LockState.Locked,
        lockType: DoorLock.LockType.DeadBolt,
        operatingMode: DoorLock.OperatingMode.Normal,
        actuatorEnabled: true,
      },
    }),
}

export type DeviceName = keyof typeof DEVICE_TYPES

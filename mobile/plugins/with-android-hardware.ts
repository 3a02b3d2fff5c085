import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins'

/**
 * Android remakes the activity for any change that is not listed. Connecting a Bluetooth switch
 * changes `navigation`, and losing the mobile network can change `mcc` and `mnc`.
 */
const HANDLED_CHANGES = [
  'navigation',
  'touchscreen',
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'colorMode',
  'mcc',
  'mnc',
]

/** Google Play takes a permission to mean that its hardware is required, unless told otherwise. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone', 'wifi']

export const withAndroidHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults).$
    const handled = activity['android:configChanges']?.split('|') ?? []
    activity['android:configChanges'] = [...new Set([...handled, ...HANDLED_CHANGES])].join('|')
    project.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }))
    return project
  })

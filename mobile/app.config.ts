import type { ExpoConfig } from 'expo/config'
import 'tsx/cjs'
import { THEMES } from './lib/theme'
import { version } from './package.json'

const VARIANTS = {
  development: { name: 'Glancewell Dev', id: 'app.glancewell.dev', scheme: 'glancewell-dev' },
  staging: { name: 'Glancewell Beta', id: 'app.glancewell.beta', scheme: 'glancewell-beta' },
  production: { name: 'Glancewell', id: 'app.glancewell', scheme: 'glancewell' },
}

const CAMERA_PERMISSION =
  'Glancewell follows your head and eyes to move the pointer, and takes photos for your tiles. Face data never leaves this device.'

export default () => appConfig(process.env.APP_VARIANT ?? 'production')

export function appConfig(variant: string, images = './assets/images'): ExpoConfig {
  if (!(variant in VARIANTS)) {
    throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`)
  }
  const { name, id, scheme } = VARIANTS[variant as keyof typeof VARIANTS]
  return {
    name,
    slug: 'glancewell',
    version,
    scheme,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${images}/icon.png`,
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription: 'Glancewell reaches a relay that runs in your home.',
      },
    },
    android: {
      package: id,
      // The system's backup would copy the user's words to a cloud account.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${images}/adaptive-icon.png`,
        backgroundColor: THEMES.light.accent,
      },
    },
    web: { output: 'single', name: 'Glancewell', favicon: `${images}/favicon.png` },
    plugins: [
      'expo-router',
      'expo-iap',
      ['expo-localization', { supportedLocales: ['en', 'es', 'fr', 'de'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION,
          photosPermission: 'Glancewell puts the photos that you choose on your tiles.',
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${images}/splash.png`,
          imageWidth: 160,
          backgroundColor: THEMES.light.page,
          dark: { backgroundColor: THEMES.dark.page },
        },
      ],
    ],
  }
}

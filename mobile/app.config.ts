import 'tsx/cjs'
import { THEMES } from '@glancewell/core/palette'
import type { ExpoConfig } from 'expo/config'
import { PERMISSIONS } from './locales/permissions'
import { version } from './package.json'
import { withAndroidHardware } from './plugins/with-android-hardware'

const VARIANTS = {
  development: { name: 'Glancewell Dev', id: 'app.glancewell.dev', scheme: 'glancewell-dev' },
  staging: { name: 'Glancewell Beta', id: 'app.glancewell.beta', scheme: 'glancewell-beta' },
  production: { name: 'Glancewell', id: 'app.glancewell', scheme: 'glancewell' },
}

export default () => appConfig(process.env.APP_VARIANT ?? 'production')

export function appConfig(variant: string, images = './assets/images'): ExpoConfig {
  if (!(variant in VARIANTS)) {
    throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`)
  }
  const { name, id, scheme } = VARIANTS[variant as keyof typeof VARIANTS]
  return withAndroidHardware({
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
        ...PERMISSIONS.en,
        NSBonjourServices: ['_matter._tcp', '_matterc._udp'],
        NSAppTransportSecurity: {
          NSAllowsLocalNetworking: true,
          NSExceptionDomains: {
            'home.arpa': { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true },
          },
        },
      },
    },
    android: {
      package: id,
      // The system's backup would copy the user's words to a cloud account.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.WRITE_SETTINGS',
      ],
      adaptiveIcon: {
        foregroundImage: `${images}/adaptive-icon.png`,
        backgroundColor: THEMES.light.accent,
      },
    },
    locales: Object.fromEntries(
      Object.entries(PERMISSIONS).map(([language, ios]) => [language, { ios }])
    ),
    web: { output: 'single', name: 'Glancewell', favicon: `${images}/favicon.png` },
    plugins: [
      // The router's own pages lie outside the app's frame, so they would have no Call.
      ['expo-router', { sitemap: false }],
      [
        'expo-build-properties',
        {
          ios: { enableSceneSupport: true },
          // Android cannot allow http for private addresses alone, so the app's own checks do that.
          android: { usesCleartextTraffic: true },
        },
      ],
      'expo-iap',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSIONS) }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-audio', { enableBackgroundPlayback: false }],
      'expo-camera',
      'expo-image-picker',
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
  })
}

import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import { createLauncher } from '@/lib/runtime/launcher'
import { Root } from '@/root'
import { BrowserTools } from './drawer/browser-tools'
import { Drawer } from './drawer/drawer'
import { EyesOnZones } from './drawer/eyes-section'
import { RecorderSection } from './drawer/recorder-section'
import { createBrowser } from './stand-ins/browser'
import { createPhoneServices } from './stand-ins/phone'

const browser = Platform.OS === 'web' ? createBrowser() : null
const launcher = createLauncher(browser?.services ?? createPhoneServices())

registerRootComponent(() => (
  <Root launcher={launcher}>
    {browser && <EyesOnZones face={browser.face} />}
    {browser ? (
      <BrowserTools browser={browser} onRestart={() => launcher.restart()} />
    ) : (
      <Drawer>
        <RecorderSection />
      </Drawer>
    )}
  </Root>
))

/**
 * Never called. It puts Matter in the one bundle without running it, as on a phone. The dev server
 * would otherwise build a bundle for each piece that the app imports.
 */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run it
export const bundleMatter = () => require('@/lib/matter/controller')

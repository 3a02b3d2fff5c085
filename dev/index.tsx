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

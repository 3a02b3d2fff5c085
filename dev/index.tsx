import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import { Root } from '@/root'
import { BrowserTools } from './drawer/browser-tools'
import { Drawer } from './drawer/drawer'
import { RecorderSection } from './drawer/recorder-section'
import { createBrowser } from './stand-ins/browser'
import { createPhoneServices } from './stand-ins/phone'

const browser = Platform.OS === 'web' ? createBrowser() : null
const services = browser?.services ?? createPhoneServices()

registerRootComponent(() => (
  <Root services={services}>
    {browser ? (
      <BrowserTools browser={browser} />
    ) : (
      <Drawer>
        <RecorderSection />
      </Drawer>
    )}
  </Root>
))

import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { Root } from '@/root'
import { BrowserTools } from './drawer/browser-tools'
import { createBrowser } from './stand-ins/browser'

const browser = createBrowser()

registerRootComponent(() => (
  <Root services={browser.services}>
    <BrowserTools browser={browser} />
  </Root>
))

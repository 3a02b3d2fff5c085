import { router } from 'expo-router'
import { useEffect } from 'react'
import { useLook } from '@/components/ui/use-look'
import type { App } from '@/lib/runtime/app'
import { accessStore } from '@/lib/stores/access'
import { callStore } from '@/lib/stores/call'
import { linkStore } from '@/lib/stores/link'
import { lockStore } from '@/lib/stores/lock'
import { matterPairingStore } from '@/lib/stores/matter-pairing'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import { useApp } from '@/lib/use-app'
import type { Browser } from '../stand-ins/browser'
import { setSystemTextScale } from '../stand-ins/text-size'
import { BillingSection } from './billing-section'
import { Drawer, DrawerButton, DrawerSection } from './drawer'
import { FaceSection } from './face-section'
import { MatterSection } from './matter-section'
import { PowerSection } from './power-section'
import { RecorderSection } from './recorder-section'
import { RelaySection } from './relay-section'
import { RendererSection } from './renderer-section'
import { VoiceSection } from './voice-section'

declare global {
  const glancewell: ReturnType<typeof handlesOf>
}

/** The drawer, and `window.glancewell` for the console and for tests. */
export function BrowserTools({ browser, onRestart }: { browser: Browser; onRestart(): void }) {
  const app = useApp()
  const largeText = useLook().textScale > 1

  useEffect(
    () => void Object.assign(window, { glancewell: handlesOf(app, browser) }),
    [app, browser]
  )

  return (
    <Drawer>
      <BillingSection billing={browser.billing} />
      <RelaySection />
      <MatterSection wifi={browser.wifi} />
      <RendererSection renderers={browser.renderers} />
      <FaceSection face={browser.face} />
      <RecorderSection />
      <VoiceSection voice={browser.voice} onRestart={onRestart} />
      <PowerSection power={browser.power} brightness={browser.brightness} />
      <DrawerSection title="Device">
        <DrawerButton
          label="Large system text"
          on={largeText}
          onPress={() => setSystemTextScale(largeText ? 1 : 1.5)}
        />
        <DrawerButton label="Restart the app" onPress={onRestart} />
        <DrawerButton label="Reinstall the app" onPress={browser.reinstall} />
      </DrawerSection>
    </Drawer>
  )
}

function handlesOf(app: App, browser: Browser) {
  return {
    ...browser,
    app,
    router,
    setSystemTextScale,
    accessStore: accessStore(app),
    profileStore: profileStore(app),
    calls: () => callStore(app).getState(),
    rest: () => restStore(app).getState(),
    lock: () => lockStore(app).getState(),
    profile: () => profileStore(app).getState(),
    message: () => messageStore(app).getState(),
    notices: () => noticeStore(app).getState(),
    speech: () => speechStore(app).getState(),
    prediction: () => predictionStore(app).getState(),
    pairing: () => matterPairingStore(app).getState(),
    link: () => linkStore(app).getState(),
  }
}

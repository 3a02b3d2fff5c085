import { router } from 'expo-router'
import { useEffect } from 'react'
import { linkStore } from '@/lib/stores/link'
import { useLook } from '@/components/ui/use-look'
import { accessStore } from '@/lib/stores/access'
import { lockStore } from '@/lib/stores/lock'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { useApp } from '@/lib/use-app'
import type { Browser } from '../stand-ins/browser'
import { BillingSection } from './billing-section'
import { setSystemTextScale } from '../stand-ins/text-size'
import { Drawer, DrawerButton, DrawerSection } from './drawer'
import { RelaySection } from './relay-section'
import { FaceSection } from './face-section'
import { RecorderSection } from './recorder-section'

/** The drawer, and `window.glancewell` for the console and for tests. */
export function BrowserTools({ browser }: { browser: Browser }) {
  const app = useApp()
  const largeText = useLook().textScale > 1

  useEffect(() => {
    const stores = {
      accessStore: accessStore(app),
      profileStore: profileStore(app),
      lock: () => lockStore(app).getState(),
      profile: () => profileStore(app).getState(),
      message: () => messageStore(app).getState(),
      link: () => linkStore(app).getState(),
    }
    Object.assign(window, {
      glancewell: { ...browser, ...stores, app, router, setSystemTextScale },
    })
  }, [app, browser])

  return (
    <Drawer>
      <BillingSection billing={browser.billing} />
      <RelaySection />
      <FaceSection face={browser.face} />
      <RecorderSection />
      <DrawerSection title="Device">
        <DrawerButton
          label="Large system text"
          on={largeText}
          onPress={() => setSystemTextScale(largeText ? 1 : 1.5)}
        />
        <DrawerButton label="Reinstall the app" onPress={browser.reinstall} />
      </DrawerSection>
    </Drawer>
  )
}

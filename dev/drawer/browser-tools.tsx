import { router } from 'expo-router'
import { useEffect } from 'react'
import { linkStore } from '@/lib/stores/link'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { useApp } from '@/lib/use-app'
import type { Browser } from '../stand-ins/browser'
import { BillingSection } from './billing-section'
import { Drawer, DrawerButton, DrawerSection } from './drawer'
import { RelaySection } from './relay-section'

/** The drawer, and `window.glancewell` for the console and for tests. */
export function BrowserTools({ browser }: { browser: Browser }) {
  const app = useApp()

  useEffect(() => {
    const stores = {
      profile: () => profileStore(app).getState(),
      message: () => messageStore(app).getState(),
      link: () => linkStore(app).getState(),
    }
    Object.assign(window, { glancewell: { ...browser, ...stores, app, router } })
  }, [app, browser])

  return (
    <Drawer>
      <BillingSection billing={browser.billing} />
      <RelaySection />
      <DrawerSection title="Device">
        <DrawerButton label="Reinstall the app" onPress={browser.reinstall} />
      </DrawerSection>
    </Drawer>
  )
}

import { expect } from '@playwright/test'
import type { App } from './app'

/** From Settings > Another room, as far as the QR code. Gives the code. */
export async function showPairingCode(app: App, names: Record<string, string>) {
  for (const [field, name] of Object.entries(names)) {
    await app.tap(field)
    await app.page.getByRole('textbox', { name: field }).fill(name)
    await app.page.keyboard.press('Enter')
  }
  await app.tap('Show code')
  await expect(app.page.getByRole('img', { name: 'QR code for the listening page' })).toBeVisible()
  return app.page.getByTestId('link-code').innerText()
}

export const ANNA_FOR_SAM = { 'Who will listen': 'Anna', 'Who will call them': 'Sam' }

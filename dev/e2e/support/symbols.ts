import type { App } from './app'

/** Suggestions and the editor may have a control of the same name. */
export const onGrid = (app: App, label: string) =>
  app.page.getByTestId('symbol-grid').getByRole('button', { name: new RegExp(`^${label}(, |$)`) })

import { pickFile, PICTURE_SET } from './support/files'
import { expect, test } from './support/test'

test('a picture from an imported set stays on its tile once the set is deleted', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary/picture-sets')
  await pickFile(app, 'Add a set', 'School.zip', PICTURE_SET)
  await app.tap('Import')
  await app.control('Delete').waitFor()
  await app.restart()
  await app.openSettings('/settings/vocabulary/tile?id=starter:food:apple')
  await app.tap('Find a symbol', 'apple crumble')
  await expect(app.control('apple crumble')).toBeHidden()
  await app.restart()
  await app.openSettings('/settings/vocabulary/picture-sets')
  await app.tap('Delete', page.getByRole('dialog').getByRole('button', { name: 'Delete' }))
  await expect(page.getByText('1 picture')).toBeHidden()
  await app.restart()
  await app.openSettings('/settings/vocabulary/tile?id=starter:food:apple')
  const preview = page.getByRole('img', { name: 'How the tile looks' }).locator('img')
  await expect(preview).toHaveJSProperty('naturalWidth', 77)
})

test('the boards print on one Letter sheet each', async ({ app, page, context }) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary/print')
  await app.tap('E-Tran board', 'US Letter', 'Make PDF')
  await expect(page.getByText('Paper: 5 sheets')).toBeVisible()
  const html = await page.locator('#printed').getAttribute('srcdoc')
  const printer = await context.newPage()
  await printer.setContent(html)
  const pdf = (await printer.pdf({ preferCSSPageSize: true })).toString('latin1')
  expect(pdf.match(/\/MediaBox \[.*?\]/g)).toEqual(Array(5).fill('/MediaBox [0 0 792 612]'))
})

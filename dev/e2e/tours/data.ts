import { BOARD, download, pickFile } from '../support/files'
import type { Tour } from '../support/tour'

export const files: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary')
  await app.tap('Add a list')
  await stop('add a list')
  const list = 'AT HOME:;\nNIAMH, OISÍN;COUSINS\nI NEED MY READING GLASSES.;CARE'
  await pickFile(app, 'Choose a file', 'words.csv', list)
  await app.control('All columns').waitFor()
  await stop('which column')
  await app.tap('Column 1')
  await app.control('Add').waitFor()
  await stop('list found')
  await app.tap('Add', 'Back')
  await app.page.getByTestId('notice').waitFor({ state: 'hidden' })
  await app.tap('Backup and export')
  await stop('menu')
  await pickFile(app, 'Restore a backup', 'backup.zip', await download(app, 'Export a backup'))
  await app.control('Restore').waitFor()
  await stop('backup found')
  await app.tap('Cancel')
  await pickFile(app, 'Import boards', 'garden.obf', BOARD)
  await app.control('Import').waitFor()
  await stop('boards found')
  await app.tap('Cancel')
  await pickFile(app, 'Import boards', 'garden.obf', '[]')
  await app.control('Close').waitFor()
  await stop('refused')
}

export const learning: Tour = async (app, stop) => {
  await app.launch()
  await app.write('Could you open the window, please?')
  await app.tap('Speak')
  await app.openSettings('/settings/learning')
  await stop('menu')
  await app.tap('Forget a word')
  await app.control('window').waitFor()
  await stop('words')
  await app.tap('window')
  await stop('forget')
  await app.tap('Cancel', 'Back', 'Clear learning')
  await stop('clear')
  await app.tap('Cancel', 'Back', 'Vocabulary', 'Recently deleted')
  await app.page.getByRole('heading', { name: 'Recently deleted' }).waitFor()
  await stop('nothing deleted')
}

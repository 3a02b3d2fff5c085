import { pickFile, PICTURE_SET } from '../support/files'
import type { Tour } from '../support/tour'

export const printing: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary/print')
  await stop('choices')
  await app.tap('Pages to print', 'Topics')
  await stop('pages')
}

export const pictureSets: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary/picture-sets')
  await pickFile(app, 'Add a set', 'School symbols.zip', PICTURE_SET)
  await app.control('Import').waitFor()
  await stop('found')
  await app.tap('Import')
  await app.control('Delete').waitFor()
  await stop('one set')
}

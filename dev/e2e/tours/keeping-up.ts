import { pickFile } from '../support/files'
import type { Tour } from '../support/tour'

const VISIT = `Since my last visit I have been waking several times a night, and the mask leaks whenever I lie on my left side.
Could we try another one? I would also like to talk about the feeding tube.`

export const morePanel: Tour = async (app, stop) => {
  await app.launch()
  await app.write('could i have a coffee? no sugar, please')
  await app.tap('More')
  await stop('replies')
  await app.tap('Show')
  await stop('show')
  await app.tap('Back', 'More', 'Edit quick phrases')
  await stop('quick phrases')
  await app.tap('Thank you')
  await stop('a quick phrase')
}

export const notes: Tour = async (app, stop) => {
  await app.launch()
  await app.tap('More', 'Notes')
  await pickFile(app, 'Import', 'Clinic on Tuesday.txt', VISIT)
  await app.control('Again').waitFor()
  await stop('reading')
  await app.tap('Sentences')
  await stop('sentences')
  await app.tap(/^Could we/, 'Edit')
  await stop('edit')
  await app.tap('Close', 'Back')
  await stop('list')
}

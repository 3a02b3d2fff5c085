import type { Tour } from '../support/tour'

export const settings: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings()
  await stop('menu')
  for (const [group, topic] of [
    ['Selecting', 'Access method'],
    ['Selecting', 'Touch and swipe'],
    ['Care and safety', 'Guide'],
    ['Backup and help', 'About'],
    ['Voice and typing', 'Typing'],
    ['Voice and typing', 'Language and theme'],
  ]) {
    await app.tap(group, topic)
    await stop(topic)
    await app.tap('Back')
  }
  await app.tap('Voice')
  await stop('voice')
  await app.tap('Choose a voice')
  await stop('voices')
  await app.page.evaluate(() => glancewell.app.log.record('save draft', { code: 'SQLITE_FULL' }))
  await app.tap('Back', 'Back', 'Backup and help', 'Error log')
  await stop('error log')
}

export const switches: Tour = async (app, stop) => {
  await app.launch({ profile: { accessMethod: 'switch', switchCount: 2 } })
  await app.openSettings('/settings/switch')
  await stop('switch')
  await app.tap('The switch that selects')
  await app.page.keyboard.press('KeyJ')
  await stop('trial')
}

export const lock: Tour = async (app, stop) => {
  await app.launch()
  await app.tap('Settings')
  await stop('hold')
  await app.control('Hold for 3 seconds').press('Enter')
  await app.control('Open Settings').waitFor()
  await stop('confirm')
  await app.tap(
    'Open Settings',
    'Care and safety',
    'Supporter lock',
    'Set a PIN',
    '1',
    '2',
    '3',
    '4'
  )
  await stop('new PIN')
  await app.tap('Enter', '1', '2', '3', '4', 'Enter')
  await app.control('Change the PIN').waitFor()
  await stop('PIN set')
  await app.tap('Remove the PIN')
  await stop('remove PIN')
  await app.tap('Cancel', app.tab('Speak'), 'Settings')
  await stop('PIN')
  await app.tap('I forgot the PIN')
  await stop('challenge')
}

import { match, ok } from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

// Needs no SDK: it generates each native project, and asks autolinking what a build would take in.
for (const name of ['mobile', 'dev']) {
  const project = join(__dirname, '../..', name)
  const generated = ['ios', 'android'].map((folder) => join(project, folder))
  const ours = generated.filter((folder) => !existsSync(folder))
  const run = (...command: string[]) =>
    execFileSync('npx', ['--no', '--', ...command], {
      cwd: project,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    })
  const linkedFor = (platform: string) =>
    run('expo-modules-autolinking', 'resolve', '--json', '--platform', platform)
  const manifest = readFileSync(join(project, 'package.json'))

  try {
    run('expo', 'prebuild', '--no-install')
    const plists = readdirSync(generated[0], { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('Info.plist'))
      .map((file) => readFileSync(join(generated[0], file), 'utf8'))
    match(plists.join(), /NSCameraUsageDescription/, `${name}: iOS has no camera permission text.`)
    match(
      linkedFor('apple'),
      /"ExpoDepthFaceModule"/,
      `${name}: iOS does not link the face module.`
    )
    ok(!linkedFor('android').includes('expo-depth-face'), `${name}: Android links the face module.`)
    console.log(`${name}: prebuild passes, and iOS alone links the face module.`)
  } finally {
    for (const folder of ours) rmSync(folder, { recursive: true, force: true })
    // Prebuild adds scripts of its own.
    writeFileSync(join(project, 'package.json'), manifest)
  }
}

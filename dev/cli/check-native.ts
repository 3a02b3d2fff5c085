import { deepEqual, match, ok } from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

// Needs no SDK: it bundles the app, generates each native project, and asks what a build would link.
checkBundles()
for (const name of ['mobile', 'dev']) checkLinking(name)

function checkBundles() {
  run('mobile', 'expo export --platform ios --platform android --source-maps --no-bytecode')
  for (const platform of ['ios', 'android']) {
    const sources = readFiles(pathOf('mobile/dist/_expo/static/js', platform), '.map').flatMap(
      (map): string[] => JSON.parse(map).sources
    )
    ok(sources.includes('/mobile/root.tsx'), `The ${platform} bundle does not hold the app.`)
    const standIns = sources.filter((source) => source.startsWith('/dev/'))
    deepEqual(standIns, [], `The ${platform} bundle holds files of dev/: ${standIns.join(', ')}`)
    console.log(`${platform}: ${sources.length} modules in the bundle, and none from dev/.`)
  }
}

function checkLinking(name: string) {
  const generated = ['ios', 'android'].map((folder) => pathOf(name, folder))
  const ours = generated.filter((folder) => !existsSync(folder))
  const linkedFor = (platform: string) =>
    run(name, `expo-modules-autolinking resolve --json --platform ${platform}`)
  const manifest = readFileSync(pathOf(name, 'package.json'))

  try {
    run(name, 'expo prebuild --no-install')
    const plists = readFiles(generated[0], 'Info.plist').join()
    match(plists, /NSCameraUsageDescription/, `${name}: iOS has no camera permission text.`)
    match(linkedFor('apple'), /"ExpoDepthFaceModule"/, `${name}: iOS lacks the face module.`)
    ok(!linkedFor('android').includes('expo-depth-face'), `${name}: Android links the face module.`)
    console.log(`${name}: prebuild passes, and iOS alone links the face module.`)
  } finally {
    for (const folder of ours) rmSync(folder, { recursive: true, force: true })
    // Prebuild adds scripts of its own.
    writeFileSync(pathOf(name, 'package.json'), manifest)
  }
}

function run(project: string, command: string) {
  return execFileSync('npx', ['--no', '--', ...command.split(' ')], {
    cwd: pathOf(project),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  })
}

function readFiles(folder: string, ending: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
}

function pathOf(...parts: string[]) {
  return join(__dirname, '../..', ...parts)
}

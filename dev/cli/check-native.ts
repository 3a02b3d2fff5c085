import { deepEqual, match, ok } from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
]
const CHANGES_THAT_KEEP_THE_ACTIVITY = ['keyboard', 'navigation', 'fontScale', 'density']
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64'

// Needs no SDK: it bundles the app, generates each native project, and asks what a build would link.
checkBundles()
for (const name of ['mobile', 'dev']) checkLinking(name)

function checkBundles() {
  const exporting = 'expo export --platform ios --platform android --source-maps'
  run('mobile', HAS_HERMES_COMPILER ? exporting : `${exporting} --no-bytecode`)
  if (!HAS_HERMES_COMPILER)
    console.log('Bytecode skipped: Hermes has no compiler for Linux on Arm.')
  for (const platform of ['ios', 'android']) {
    const folder = pathOf('mobile/dist/_expo/static/js', platform)
    const compiled = readFiles(folder, '.hbc').length > 0
    ok(compiled || !HAS_HERMES_COMPILER, `The ${platform} bundle is not bytecode.`)
    const sources = readFiles(folder, '.map').flatMap((map): string[] => JSON.parse(map).sources)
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
    checkIos(name, generated[0], linkedFor('apple'))
    checkAndroid(name, generated[1], linkedFor('android'))
    console.log(`${name}: both native projects are as expected.`)
  } finally {
    for (const folder of ours) rmSync(folder, { recursive: true, force: true })
    // Prebuild adds scripts of its own.
    writeFileSync(pathOf(name, 'package.json'), manifest)
  }
}

function checkIos(name: string, project: string, linked: string) {
  const plists = readFiles(project, 'Info.plist').join()
  match(plists, /NSCameraUsageDescription/, `${name}: iOS has no camera permission text.`)
  match(plists, /NSMicrophoneUsageDescription/, `${name}: iOS has no microphone text.`)
  match(plists, /NSMicrophoneInjectionUsageDescription/, `${name}: iOS has no text for calls.`)
  match(plists, /UIApplicationSceneManifest/, `${name}: iOS 27 needs a scene manifest to launch.`)
  match(plists, /NSLocalNetworkUsageDescription/, `${name}: iOS has no local network text.`)
  match(plists, /_matter\._tcp[^]*_matterc\._udp/, `${name}: iOS may not browse for Matter.`)
  for (const module of [
    'ExpoDepthFaceModule',
    'ExpoHardwareKeysModule',
    'ExpoLocalNetworkModule',
    'ExpoSpeechAccessModule',
  ]) {
    ok(linked.includes(`"${module}"`), `${name}: iOS lacks ${module}.`)
  }
}

function checkAndroid(name: string, project: string, linked: string) {
  ok(!linked.includes('expo-depth-face'), `${name}: Android links the face module.`)
  ok(linked.includes('ExpoHardwareKeysModule'), `${name}: Android lacks the key module.`)
  ok(linked.includes('ExpoLocalNetworkModule'), `${name}: Android lacks the network module.`)

  const manifest = readFileSync(join(project, 'app/src/main/AndroidManifest.xml'), 'utf8')
  const handled = /android:configChanges="(.*?)"/.exec(manifest)?.[1].split('|') ?? []
  for (const change of CHANGES_THAT_KEEP_THE_ACTIVITY) {
    ok(handled.includes(change), `${name}: a change of ${change} remakes the activity.`)
  }
  match(manifest, /usesCleartextTraffic="true"/, `${name}: a relay in the home is blocked.`)
  match(manifest, /hardware\.camera" android:required="false"/, `${name}: a camera is required.`)

  // A build merges in the manifest of every library.
  const libraries = [...linked.matchAll(/"sourceDir":\s*(".*?")/g)]
    .map(([, folder]) => join(JSON.parse(folder), 'src/main/AndroidManifest.xml'))
    .flatMap((path) => (existsSync(path) ? readFileSync(path, 'utf8') : []))
  const tags = [...[manifest, ...libraries].join().matchAll(/<uses-permission\s[^>]*>/g)].flat()
  const nameIn = (tag: string) => /android:name="(.*?)"/.exec(tag)?.[1]
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn)
  const asked = [...new Set(tags.map(nameIn))].filter((permission) => !removed.includes(permission))
  deepEqual(asked.sort(), ALLOWED_PERMISSIONS)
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

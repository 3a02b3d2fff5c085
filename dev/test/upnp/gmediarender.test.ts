import { execFile, spawnSync } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import which from 'which'

const run = promisify(execFile)
const UPNP = join(__dirname, '../../upnp')
const PROGRAMS = ['gmediarender', 'gst-launch-1.0', 'ip', 'unshare']
/** gmediarender announces itself by multicast, so it runs where there is no network to reach. */
const ISOLATED = ['--map-root-user', '--net', '--pid', '--kill-child']

test('gmediarender is added by address, and takes volume, mute, play and pause', async ({
  skip,
}) => {
  const missing = PROGRAMS.filter((name) => !which.sync(name, { nothrow: true }))
  skip(missing.length > 0, `not installed: ${missing.join(', ')}`)
  skip(spawnSync('unshare', [...ISOLATED, 'true']).status !== 0, 'no network namespace allowed')

  const folder = await mkdtemp(join(tmpdir(), 'gmediarender-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  const sound = join(folder, 'tone.ogg')
  const tone = '-q audiotestsrc num-buffers=500 ! audio/x-raw,rate=8000 ! vorbisenc ! oggmux'
  await run('gst-launch-1.0', [...tone.split(' '), '!', 'filesink', `location=${sound}`])

  const trial = [process.execPath, '--import', 'tsx', join(UPNP, 'gmediarender-trial.ts'), sound]
  const command = [...ISOLATED, 'sh', join(UPNP, 'gmediarender.sh'), ...trial]
  const { stdout } = await run('unshare', command, { timeout: 90_000, killSignal: 'SIGKILL' })

  expect(JSON.parse(stdout)).toMatchObject({
    label: 'Bed & bath',
    outcomes: [
      { ending: 'done', volume: 30, mute: false, play: false },
      { ending: 'done', volume: 30, mute: true },
      { ending: 'deviceRefused', play: false },
      { ending: 'done', play: true },
      { ending: 'done', play: false },
      { ending: 'done', volume: 30, mute: false },
    ],
  })
}, 120_000)

import { fork } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'
import { STAFF_TEST_PASSWORD, TEST_SECRET } from './start'

const RELAY = join(__dirname, '../../relay-server')
const { scripts } = JSON.parse(readFileSync(join(RELAY, 'package.json'), 'utf8'))
const HEAP_FLAGS: string[] = scripts.start.match(/--\S+=\d+/g) ?? []
const PROBE = pathToFileURL(join(__dirname, 'instance-probe.mjs')).href

/** The production relay, in a process of its own on loopback. */
export async function startInstance(databaseUrl: string, publicUrl = 'http://127.0.0.1') {
  const child = fork(join(RELAY, 'src/index.ts'), {
    cwd: __dirname,
    execArgv: [...HEAP_FLAGS, '--import', 'tsx', '--import', PROBE],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl,
      RELAY_SECRET: TEST_SECRET,
      STAFF_PASSWORD: STAFF_TEST_PASSWORD,
      PORT: '0',
    },
  })

  async function usage() {
    child.send('usage')
    const [{ rss, maxRSS, userCPUTime, systemCPUTime }] = (await once(child, 'message')) as [
      NodeJS.ResourceUsage & { rss: number },
    ]
    return { bytes: rss, peakBytes: maxRSS * 1024, cpuMs: (userCPUTime + systemCPUTime) / 1000 }
  }

  const port = await new Promise<number>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The relay did not start.')))
    createInterface(child.stdout!).on('line', (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).port)
    })
  })
  return { url: `http://127.0.0.1:${port}`, usage, stop: () => child.disconnect() }
}

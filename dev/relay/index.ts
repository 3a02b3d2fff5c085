import { createLogger } from '../../relay-server/src/log'
import { STAFF_TEST_PASSWORD, startDevRelay } from './start'

const port = Number(process.env.PORT || 8787)
const echo = process.env.SUPPORT_ECHO !== 'off'

startDevRelay({ port, echo, logger: createLogger('warn') }).then(
  ({ url }) => {
    console.log(`The dev relay is at ${url}. It forgets everything when it stops.`)
    console.log(`Link page:   ${url}/link (any address leads to the stand-in home)`)
    console.log(`Staff inbox: ${url}/staff (password: ${STAFF_TEST_PASSWORD})`)
  },
  (error: Error) => {
    console.error(`The dev relay did not start: ${error.message}`)
    process.exitCode = 1
  }
)

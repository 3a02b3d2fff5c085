import { serveVirtualHome } from './serve'
import { startVirtualHome } from './virtual-home'
import { VIRTUAL_HOME_PORT } from './wire'

startVirtualHome()
  .then((home) => serveVirtualHome(home, VIRTUAL_HOME_PORT))
  .then(
    () => console.log('The virtual Matter devices are running. The DEV drawer shows their codes.'),
    (error: Error) => {
      console.error(`The virtual Matter devices did not start: ${error.message}`)
      process.exit(1)
    }
  )

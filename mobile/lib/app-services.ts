import type { Files } from './import/files'
import type { Models } from './stores/prediction'
import type { CoreServices } from './services'
import type { BillingNeeds } from './stores/entitlement'
import type { PictureServices } from './stores/pictures'
import type { RelayNeeds } from './stores/relay'
import type { FaceCamera } from './tracking/face-camera'

/** Everything that an entry hands to Root. */
export type Services = CoreServices &
  BillingNeeds &
  PictureServices &
  RelayNeeds & {
    face: FaceCamera
    files: Files
    models: Models
  }

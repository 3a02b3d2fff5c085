import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createDeviceServices } from '@/lib/device/services'
import { createLauncher } from '@/lib/runtime/launcher'
import { Root } from './root'

const launcher = createLauncher(createDeviceServices())

registerRootComponent(() => <Root launcher={launcher} />)

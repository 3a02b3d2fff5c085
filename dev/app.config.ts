import 'tsx/cjs'
import { appConfig } from '../mobile/app.config'

export default () => appConfig('development', '../mobile/assets/images')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.resolver.assetExts.push('bin', 'wasm')
  return withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 })
}

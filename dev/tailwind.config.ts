import config from '../mobile/tailwind.config'

export default {
  ...config,
  content: [...config.content.map((path) => `../mobile/${path}`), './drawer/**/*.tsx'],
}

const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')

const devCode = {
  group: ['**/dev', '**/dev/**'],
  message: 'Shipped code never imports dev/. The dev entry hands stand-ins in.',
}
const routes = { group: ['@/app/**'], message: 'Nothing imports a route.' }
const components = { group: ['@/components/**'], message: 'Imports run downward.' }
const stateAndPlatform = {
  group: ['@/lib/stores/**', '@/lib/device/**', 'react', 'react-native*', 'expo*', 'zustand'],
  message: 'Pure logic knows no store, service or platform.',
}
const outsideTarget = {
  name: 'react-native',
  importNames: [
    'Alert',
    'Button',
    'FlatList',
    'Modal',
    'Pressable',
    'ScrollView',
    'SectionList',
    'Switch',
    'TouchableHighlight',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Only a finger can reach this. Build on Target, Dialog and Pager.',
}

const forbid = (patterns, paths = []) => ({
  'no-restricted-imports': ['error', { patterns, paths }],
})

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '*/ios', '*/android', '**/test-results']),
  expo,
  {
    // tsc checks every import, and these rules parse each dependency again to do the same.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['*/test/**', 'dev/e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['relay-server/src/**'], rules: forbid([devCode]) },
  {
    files: ['mobile/**'],
    ignores: ['mobile/test/**', 'mobile/scripts/**'],
    rules: { ...forbid([devCode, routes], [outsideTarget]), 'no-console': 'error' },
  },
  {
    files: ['mobile/lib/**', 'mobile/modules/**'],
    rules: forbid([devCode, routes, components], [outsideTarget]),
  },
  {
    files: ['mobile/db/**', 'mobile/lib/{access,keyboard,message,prediction,tracking}/**'],
    rules: forbid([devCode, routes, components, stateAndPlatform]),
  },
])

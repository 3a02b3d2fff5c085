/* global __dirname */
const { builtinModules } = require('node:module')
const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const { workspaces } = require('./package.json')

const devCode = {
  group: ['**/dev', '**/dev/**'],
  message: 'Shipped code never imports dev/. The dev entry hands stand-ins in.',
}
const relayCode = {
  group: ['@glancewell/relay-server', '**/relay-server/**'],
  message: 'What the app and the relay share belongs in core/.',
}
const appCode = { ...relayCode, group: ['@/**', '**/mobile/**'] }
const routes = { group: ['@/app/**'], message: 'Nothing imports a route.' }
const components = { group: ['**/components/**'], message: 'Imports run downward.' }
const screens = {
  regex: '^(@/components|\\.\\.)/(?!access/|ui/)',
  message: 'Shared pieces know no screen.',
}
const platform = {
  regex: [
    '^(react|@?expo|nativewind|@rn-|node:)',
    'react-native',
    `^(${builtinModules.join('|')})$`,
    '^(@|\\.+)/(.*/)?(modules/|device/|use-app$)',
  ].join('|'),
  allowTypeImports: true,
  message: 'Ask a service for it. Its real form belongs in lib/device/.',
}
const queries = {
  group: ['**/db/**'],
  allowTypeImports: true,
  message: 'A screen asks a store, never the database.',
}
const state = { group: ['**/stores/**', 'zustand'], message: 'Pure logic knows no store.' }
const otherFormats = {
  regex: '^(@/lib/transfer|\\.\\.)/(?!archive/)',
  message: 'A file format uses archive/, and nothing else of transfer/.',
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

const NOT_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|RelativeTimeFormat)$/]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.name!="Children"][property.name="toArray"]',
  // An iterator's helper, as in `map.values().map()`. `Object.values()` gives an array.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
].map((selector) => ({ selector, message: "The phone's Hermes engine lacks this." }))

const CODE = '**/*.{ts,tsx}'
const LIB = ['mobile/lib/**', 'mobile/db/**']
const MAY_USE_PLATFORM = ['mobile/lib/device/**', 'mobile/lib/use-app.ts']
const MAY_USE_STORES = [...MAY_USE_PLATFORM, 'mobile/lib/{runtime,stores}/**']
const MAY_SET_TIMERS = [
  'mobile/lib/device/**',
  'mobile/lib/runtime/lifetime.ts',
  'mobile/lib/relay/deliver.ts',
  'mobile/lib/transfer/archive/job.ts',
]
const MAY_READ_CLOCKS = [...MAY_SET_TIMERS, ...MAY_USE_STORES, 'mobile/lib/relay/stopwatch.ts']
const belowComponents = [devCode, relayCode, routes, components]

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
    files: [CODE],
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      'import/internal-regex': '^@/',
    },
    rules: { 'import/no-duplicates': 'error' },
  },
  {
    files: [CODE],
    // Nothing imports these, so they are in no cycle, and each would cost a walk of the whole app.
    ignores: ['**/*.{test,spec,native}.{ts,tsx}', 'dev/e2e/tours/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  ...workspaces.map((workspace) => ({
    files: [`${workspace}/**`],
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        {
          packageDir: [__dirname, `${__dirname}/${workspace}`],
          includeTypes: true,
          devDependencies: ['dev/**', '*/{test,scripts,plugins}/**', '*/*.{js,ts}'],
        },
      ],
    },
  })),
  {
    files: [CODE],
    ignores: ['*/test/**', 'dev/e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['core/src/**'], rules: forbid([devCode, appCode, relayCode, platform]) },
  { files: ['relay-server/src/**'], rules: forbid([devCode, appCode]) },
  {
    files: ['mobile/**'],
    ignores: ['mobile/test/**', 'mobile/scripts/**'],
    rules: { ...forbid([devCode, relayCode, routes], [outsideTarget]), 'no-console': 'error' },
  },
  {
    files: ['mobile/{app,components}/**'],
    rules: forbid([devCode, relayCode, routes, queries], [outsideTarget]),
  },
  {
    files: ['mobile/components/ui/**'],
    rules: forbid([devCode, relayCode, routes, queries, screens], [outsideTarget]),
  },
  { files: [...LIB, 'mobile/modules/**'], rules: forbid(belowComponents, [outsideTarget]) },
  { files: LIB, ignores: MAY_USE_PLATFORM, rules: forbid([...belowComponents, platform]) },
  { files: LIB, ignores: MAY_USE_STORES, rules: forbid([...belowComponents, platform, state]) },
  {
    files: ['mobile/lib/transfer/*/*'],
    rules: forbid([...belowComponents, platform, state, otherFormats]),
  },
  {
    files: [...LIB, 'core/src/**'],
    ignores: MAY_SET_TIMERS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'requestAnimationFrame'].map((name) => ({
          name,
          message: 'Use app.createTimer(), which ends when the app stops.',
        })),
      ],
    },
  },
  {
    files: ['mobile/**', 'core/src/**'],
    ignores: ['mobile/{test,scripts}/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: [...LIB, 'core/src/**'],
    ignores: MAY_READ_CLOCKS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NOT_IN_HERMES,
        {
          selector: [
            'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
          ].join(),
          message: 'Pure logic reads no clock. Take the time as an argument.',
        },
      ],
    },
  },
])

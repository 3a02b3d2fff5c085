import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { act, renderRouter, screen } from 'expo-router/testing-library'
import { I18nextProvider } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { ThemeFrame } from '@/components/shell/theme-frame'
import { createFaceCamera } from '@/lib/device/face'
import { lockStore } from '@/lib/stores/lock'
import { profileStore } from '@/lib/stores/profile'
import { starterSet } from '@/lib/symbols/starter'
import { AppContext } from '@/lib/use-app'
import { createFakeBilling } from '../../../dev/stand-ins/billing'
import { createTestDevice } from '../support/test-app'

const APP = join(__dirname, '../../app')
const [TILE] = starterSet('en').tiles

/** Something that only this route shows. */
const ROUTES = {
  '+not-found': 'QWERTY',
  setup: 'Step 1 of 5',
  index: 'QWERTY',
  favourites: 'No saved phrases yet',
  assistant: 'Ask without speaking',
  home: 'Add a device',
  plan: 'Lifetime plan',
  'settings/index': 'Access method',
  'settings/about': 'Call is no medical alarm',
  'settings/access': 'Eyes',
  'settings/eyes': 'Learn the eyes afresh',
  'settings/guide': 'Keep it charging',
  'settings/assistant': 'Relay address',
  'settings/beginner': 'Words by stage',
  'settings/controls': 'Undo key',
  'settings/answers': 'Town for the weather',
  'settings/data': 'Export a backup',
  'settings/deleted': 'Recently deleted',
  'settings/add-device': 'Bed, or any other device',
  'settings/add-matter': 'Type the code',
  'settings/add-speaker': 'Its address',
  'settings/device': 'No devices yet',
  'settings/devices': 'No devices yet',
  'settings/error-log': 'Nothing has failed',
  'settings/head-gaze': 'Dwell time',
  'settings/head-gaze-advanced': 'Sideways speed',
  'settings/keyboard': 'Large keys',
  'settings/language': 'Deutsch',
  'settings/learned-words': 'Nothing learned yet',
  'settings/learning': 'Pause learning',
  'settings/lock': 'Set a PIN',
  'settings/night': 'Flash a lamp on Call',
  'settings/other-room': 'Pair a browser',
  'settings/plan': 'Lifetime plan',
  'settings/recordings': 'No recordings yet',
  'settings/snapshots': 'No snapshots yet',
  'settings/support': 'Not for emergencies',
  'settings/switch': 'Scan speed',
  'settings/touch': 'Hold time',
  'settings/hover': 'Dwell time',
  'settings/voice': 'Pitch',
  'settings/voices': 'One',
  'settings/vocabulary/index': 'Add a list',
  'settings/vocabulary/page': 'Options',
  'settings/vocabulary/pages': 'New page',
  'settings/vocabulary/picture-sets': 'Add a set',
  'settings/vocabulary/print': 'Make PDF',
  'settings/vocabulary/tile': 'Edit tile',
  'settings/vocabulary/words': 'Add a word',
}

// The preset has no layout engine, so every view measures the same.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 390, height: 600 })
Object.assign(View.prototype, { offsetWidth: 390, offsetHeight: 600 })

const askForCamera = jest.fn(async () => 'denied')

async function open(route: string) {
  const billing = createFakeBilling({ getItem: () => null, setItem() {}, removeItem() {} })
  billing.setEntitlement({ status: 'lifetime', expiresAt: null })
  const device = await createTestDevice({
    billing,
    face: {
      ...createFaceCamera(),
      checkPermission: async () => 'undetermined',
      checkSupport: async () => 'supported',
      requestPermission: askForCamera,
    },
    readPicturePack: () => new Promise(() => {}),
  })
  const app = await device.launch()
  if (route !== 'setup') profileStore(app).getState().finishSetup()
  lockStore(app).setState({ open: true })

  const id = route.endsWith('tile') ? TILE.id : TILE.pageId
  renderRouter(APP, {
    initialUrl: `/${route.replace(/\/?index$/, '').replace('+', '')}?id=${encodeURIComponent(id)}`,
    wrapper: ({ children }) => (
      <AppContext value={app}>
        <I18nextProvider i18n={app.i18n}>
          <ThemeFrame>{children}</ThemeFrame>
        </I18nextProvider>
      </AppContext>
    ),
  })
  await act(() => jest.advanceTimersByTimeAsync(100))
  return device
}

beforeEach(() => jest.useFakeTimers())

test('every route is listed here', () => {
  const files = readdirSync(APP, { recursive: true }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file)
  )
  expect(files.map((file) => file.replace(/^\(tabs\)\/|\.tsx$/g, '')).sort()).toEqual(
    Object.keys(ROUTES).sort()
  )
})

test.each(Object.entries(ROUTES))('%s renders for a phone', async (route, text) => {
  await open(route)
  expect(screen.getAllByText(text, { includeHiddenElements: true })).not.toHaveLength(0)
  expect(screen.queryByText('Something went wrong')).toBeNull()
})

test('Setup asks for the camera only once Head is chosen', async () => {
  const choose = (role: string, name: RegExp) =>
    act(async () => screen.getByRole(role, { name }).props.onAccessibilityTap())
  askForCamera.mockClear()
  await open('setup')
  await choose('button', /^Continue/)
  expect(askForCamera).not.toHaveBeenCalled()
  await choose('radio', /^Head/)
  expect(askForCamera).toHaveBeenCalledTimes(1)
})

test('a screen reader hears a notice, types and speaks', async () => {
  const device = await open('index')
  for (const name of ['Speak', 'h', 'i', 'Speak']) {
    await act(async () => screen.getByRole('button', { name }).props.onAccessibilityTap())
  }
  expect(device.spoken).toMatchObject([{ text: 'hi' }])
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('first')
  )
})

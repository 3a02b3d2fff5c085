import { reloadAppAsync } from 'expo'
import { router } from 'expo-router'
import { useEffect, useRef } from 'react'
import { BackHandler, Platform } from 'react-native'

/** For Root alone. */
export function useAndroidActivity() {
  useReloadWithActivity()
  useBackStaysInApp()
}

let firstRoot: object | undefined

/**
 * Root mounts a second time only when Android has remade the activity. expo-speech shut its engine
 * down with the old one, and only a reload builds another.
 */
function useReloadWithActivity() {
  const root = useRef(null)
  useEffect(() => {
    firstRoot ??= root
    if (Platform.OS === 'android' && firstRoot !== root) void reloadAppAsync()
  }, [])
}

/** Back would otherwise close the app, which the communicator cannot open again. */
function useBackStaysInApp() {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const guard = BackHandler.addEventListener('hardwareBackPress', () => !router.canGoBack())
    return () => guard.remove()
  }, [])
}

import { router } from 'expo-router'

/** A page opens at the screen that holds `position`. */
export function openInEditor(kind: 'page' | 'tile', { id }: { id: string }, position = 0) {
  router.push({ pathname: `/settings/vocabulary/${kind}`, params: { id, position } })
}

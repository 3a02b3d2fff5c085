import { router } from 'expo-router'

export function openInEditor(kind: 'page' | 'tile', { id }: { id: string }) {
  router.push({ pathname: `/settings/vocabulary/${kind}`, params: { id } })
}

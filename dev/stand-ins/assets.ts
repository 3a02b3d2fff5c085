import { Asset } from 'expo-asset'

export async function readBrowserAsset(asset: number) {
  const response = await fetch(Asset.fromModule(asset).uri)
  return new Uint8Array(await response.arrayBuffer())
}

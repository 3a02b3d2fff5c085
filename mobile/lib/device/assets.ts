import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

/** A file that ships inside the app, so reading it needs no network. */
export async function readDeviceAsset(asset: number) {
  const { localUri } = await Asset.fromModule(asset).downloadAsync()
  return new File(localUri!).bytes()
}

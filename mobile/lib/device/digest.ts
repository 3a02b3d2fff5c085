import { bytesToHex } from '@noble/hashes/utils.js'
import { CryptoDigestAlgorithm, digest } from 'expo-crypto'

export async function deviceDigest(bytes: Uint8Array) {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
  return bytesToHex(new Uint8Array(hash))
}

import {
  Bytes,
  Crypto,
  CRYPTO_SYMMETRIC_KEY_LENGTH,
  CryptoInputError,
  CryptoVerifyError,
  EcdsaSignature,
  type HashAlgorithm,
  Key,
  PrivateKey,
  type PublicKey,
  StandardCrypto,
} from '@matter/general'
import { p256 } from '@noble/curves/nist.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { nextTick } from '@noble/hashes/utils.js'
import pLimit from 'p-limit'

/** Certificates name their keys by SHA-1. */
const HASHES: Partial<Record<HashAlgorithm, (data: Uint8Array) => Uint8Array>> = {
  'SHA-1': sha1,
  'SHA-256': sha256,
}

const inTurn = pLimit(1)

/** Phones have no Web Crypto, which the library's own implementation needs for all but three things. */
export class PortableCrypto extends Crypto {
  implementationName = 'noble'
  encrypt = StandardCrypto.prototype.encrypt
  decrypt = StandardCrypto.prototype.decrypt
  ecMultiply = StandardCrypto.prototype.ecMultiply

  constructor(readonly randomBytes: (length: number) => Uint8Array) {
    super()
  }

  computeHash(data: Parameters<Crypto['computeHash']>[0], algorithm: HashAlgorithm = 'SHA-256') {
    const hash = HASHES[algorithm]
    if (hash && (Array.isArray(data) || Bytes.isBytes(data))) return hash(joined(data))
    throw new CryptoInputError('Only software updates need streams and other hashes.')
  }

  createPbkdf2Key(secret: Bytes, salt: Bytes, rounds: number, length: number) {
    return pbkdf2Async(sha256, joined(secret), joined(salt), { c: rounds, dkLen: length })
  }

  createHkdfKey(secret: Bytes, salt: Bytes, info: Bytes, length = CRYPTO_SYMMETRIC_KEY_LENGTH) {
    return hkdf(sha256, joined(secret), joined(salt), joined(info), length)
  }

  signHmac(key: Bytes, data: Bytes) {
    return hmac(sha256, joined(key), joined(data))
  }

  signEcdsa({ privateBits }: PrivateKey, data: Bytes | Bytes[]) {
    return alone(() => new EcdsaSignature(p256.sign(joined(data), joined(privateBits))))
  }

  async verifyEcdsa({ publicBits }: PublicKey, data: Bytes, { bytes }: EcdsaSignature) {
    // Devices sign with either of a signature's two forms.
    const isValid = await alone(() =>
      p256.verify(joined(bytes), joined(data), joined(publicBits), { lowS: false })
    )
    if (!isValid) throw new CryptoVerifyError('The signature does not match.')
  }

  createKeyPair() {
    return alone(() => PrivateKey(p256.utils.randomSecretKey(this.randomBytes(48))))
  }

  generateDhSecret(key: PrivateKey, peerKey: PublicKey) {
    return alone(() => Key.sharedSecretFor(key, peerKey))
  }
}

/** Work on the curve takes several frames, and a handshake has six such pieces in a row. */
function alone<Result>(work: () => Result) {
  return inTurn(() => nextTick().then(work))
}

function joined(data: Bytes | Bytes[]) {
  return Bytes.of(Array.isArray(data) ? Bytes.concat(...data) : data)
}

import type { Services } from '@/lib/services'

/** Supplies what matter.js expects of the engine and a phone lacks. Call it before the import. */
export function fillEngineGaps(randomBytes: Services['randomBytes']) {
  // The library's compiled `using` looks these up by their registered names.
  supply(Symbol, 'dispose', Symbol.for('Symbol.dispose'))
  supply(Symbol, 'asyncDispose', Symbol.for('Symbol.asyncDispose'))
  // It only watches for files that were left open, and we open none.
  supply(
    globalThis,
    'FinalizationRegistry',
    class {
      register() {}
      unregister() {}
    }
  )
  supply(globalThis, 'crypto', {
    getRandomValues(array: Uint8Array) {
      array.set(randomBytes(array.length))
      return array
    },
  })
  if (!('throwIfAborted' in AbortSignal.prototype)) giveAbortsReasons()
}

function giveAbortsReasons() {
  const { abort } = AbortController.prototype
  AbortController.prototype.abort = function (reason = new DOMException('Aborted', 'AbortError')) {
    if (!this.signal.aborted) supply(this.signal, 'reason', reason)
    abort.call(this)
  }
  supply(AbortSignal.prototype, 'throwIfAborted', function (this: AbortSignal) {
    if (this.aborted) throw this.reason
  })
}

function supply(target: object, name: string, value: unknown) {
  if (!(name in target)) Object.assign(target, { [name]: value })
}

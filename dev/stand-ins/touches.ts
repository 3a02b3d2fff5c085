/**
 * A browser follows a touch with a mouse click, which react-native-web ignores only while the touched
 * view exists. So a finger that held the lock open would select whatever took its place.
 */
export function dropClicksOfRemovedViews() {
  addEventListener(
    'touchstart',
    ({ target }) => {
      if (!(target instanceof Node)) return
      const dropClick = (lift: Event) => target.isConnected || lift.preventDefault()
      target.addEventListener('touchend', dropClick, { once: true })
    },
    { capture: true }
  )
}

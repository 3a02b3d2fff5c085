/** A sliding screen moves its targets under the pointer, and an edge swipe would steal a stroke. */
export const STILL_STACK = { headerShown: false, animation: 'none', gestureEnabled: false } as const

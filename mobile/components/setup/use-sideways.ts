import { useWindowDimensions } from 'react-native'

/** A phone or tablet on its side. */
export function useSideways() {
  const { width, height } = useWindowDimensions()
  return width > height
}

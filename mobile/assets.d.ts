declare module '*.wav' {
  const asset: number
  export default asset
}

declare module '*.bin' {
  const asset: number
  export default asset
}

declare module '*.zip' {
  const asset: number
  export default asset
}

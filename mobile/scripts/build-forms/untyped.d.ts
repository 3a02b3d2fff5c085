declare module 'pluralize' {
  const pluralize: Record<'plural' | 'singular', (word: string) => string>
  export default pluralize
}

declare module 'rosaenlg-gender-es' {
  export default function gender(word: string): string
}

declare module 'rosaenlg-pluralize-*' {
  export default function pluralize(word: string): string
}

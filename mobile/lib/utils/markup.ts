export function escapeMarkup(text: string) {
  return text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`)
}

/** An HTML or XML element. Attributes are escaped here, and text must go through `escapeMarkup`. */
export function element(name: string, attributes: Record<string, string>, ...children: string[]) {
  return `${openingTag(name, attributes)}${children.join('')}</${name}>`
}

export function openingTag(name: string, attributes: Record<string, string>) {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeMarkup(value)}"`)
  return `<${name}${pairs.join('')}>`
}

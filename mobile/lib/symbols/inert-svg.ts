import { element, escapeMarkup } from '@/lib/utils/markup'
import { createXmlParser } from '@/lib/utils/xml-parser'

type Attributes = Record<string, string>
/** The parser's form: text, or children under the element's name with attributes under ":@". */
type XmlNode = { '#text'?: string; ':@'?: Attributes } & Record<string, unknown>

const DRAWING_ELEMENT =
  /^(svg|g|defs|symbol|use|switch|style|path|rect|circle|ellipse|line|polyline|polygon|text|tspan|textPath|image|marker|pattern|clipPath|mask|linearGradient|radialGradient|stop|filter|fe[A-Z][A-Za-z]+)$/
const PLAIN_ATTRIBUTE = /^(?!on|xmlns)([a-z][a-z\d-]*|xlink:href|xml:space)$/i
const INNER_LINK = /^(#|data:image\/(png|jpe?g|gif|webp);base64,)/
/** A backslash counts, since CSS can spell "url" with escapes. */
const REACHES_OUT = /url\((?!\s*['"]?#)|@import|image-set|src\(|\\/i
const CLOSED = /<\/svg|<svg[^<>]*\/>/
const NAMESPACES = {
  xmlns: 'http://www.w3.org/2000/svg',
  'xmlns:xlink': 'http://www.w3.org/1999/xlink',
}

/** Writes a drawing anew with only what draws, so that no viewer can run or fetch anything. */
export function inertSvg(source: string) {
  const parser = createXmlParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
    transformTagName: (name) => name.replace(/^svg:/, ''),
  })
  const root = (parser.parse(source) as XmlNode[]).find((node) => 'svg' in node)
  if (!root || !CLOSED.test(source)) throw new Error('Not a whole drawing.')
  const attributes = inertAttributes(root)
  const [width, height] = [attributes.width, attributes.height].map((side) =>
    Number(side?.replace(/px$/, ''))
  )
  // With no view box, a drawing is cropped to its tile rather than scaled.
  if (width && height) attributes.viewBox ??= `0 0 ${width} ${height}`
  return element('svg', { ...NAMESPACES, ...attributes }, writeNodes(root.svg as XmlNode[]))
}

function writeNodes(nodes: XmlNode[]): string {
  return nodes.map(writeNode).join('')
}

function writeNode(node: XmlNode) {
  if (node['#text'] !== undefined) return escapeMarkup(node['#text'])
  const name = Object.keys(node).find((key) => key !== ':@') ?? ''
  const children = node[name] as XmlNode[]
  if (name === 'a') return element('g', inertAttributes(node), writeNodes(children))
  if (!DRAWING_ELEMENT.test(name)) return ''
  return element(
    name,
    inertAttributes(node),
    name === 'style' ? inertCss(children) : writeNodes(children)
  )
}

function inertAttributes(node: XmlNode): Attributes {
  return Object.fromEntries(
    Object.entries(node[':@'] ?? {}).filter(
      ([name, value]) =>
        PLAIN_ATTRIBUTE.test(name) &&
        (/(href|src)$/i.test(name) ? INNER_LINK.test(value) : !REACHES_OUT.test(value))
    )
  )
}

function inertCss(nodes: XmlNode[]) {
  const css = nodes
    .map((node) => node['#text'] ?? '')
    .join('')
    .replace(/@import[^;]*;?|@font-face[^}]*}?/gi, '')
  return REACHES_OUT.test(css) ? '' : escapeMarkup(css)
}

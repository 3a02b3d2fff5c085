import type * as FastXml from 'fast-xml-parser'

/** The library is loaded on first use, since building its tables would hold up the app's start. */
export function createXmlParser(options: FastXml.X2jOptions) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it at once
  const { XMLParser }: typeof FastXml = require('fast-xml-parser')
  return new XMLParser(options)
}

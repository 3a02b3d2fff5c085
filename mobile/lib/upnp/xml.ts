import type { z } from 'zod'
import { createXmlParser } from '@/lib/utils/xml-parser'

const LONGEST_DOCUMENT = 200_000
const LISTS = ['device', 'service', 'stateVariable']

/** Undefined for anything but a document of that shape. */
export function readXml<Shape>(text: string, schema: z.ZodType<Shape>) {
  if (text.length > LONGEST_DOCUMENT) return undefined
  const parser = createXmlParser({
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name) => LISTS.includes(name),
  })
  try {
    return schema.parse(parser.parse(text))
  } catch {
    return undefined
  }
}

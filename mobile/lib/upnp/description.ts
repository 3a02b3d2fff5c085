import { z } from 'zod'
import { parseUrl } from '@/lib/relay/address'
import type { UpnpNetwork } from './network'
import { readXml } from './xml'

const serviceSchema = z.object({ type: z.string(), url: z.string(), descriptionUrl: z.string() })
export type Service = z.infer<typeof serviceSchema>

export const rendererSchema = z.object({
  endpointId: z.string(),
  /** What it calls itself. */
  label: z.string(),
  kind: z.enum(['speaker', 'tv']),
  /** The address of its description. */
  location: z.string(),
  rendering: serviceSchema,
  transport: serviceSchema.optional(),
  maxVolume: z.number(),
})
export type Renderer = z.infer<typeof rendererSchema>

const USUAL_MAX_VOLUME = 100
const LONGEST_ID = 200
const LONGEST_LABEL = 64

const text = z.string().catch('')
const listedService = z.object({ serviceType: text, controlURL: text, SCPDURL: text })
const listedDevice = z.object({
  UDN: text,
  friendlyName: text,
  modelName: text,
  modelDescription: text,
  serviceList: z.object({ service: z.array(listedService) }).catch({ service: [] }),
  deviceList: z.object({ device: z.array(z.unknown()) }).catch({ device: [] }),
})
const descriptionSchema = z.object({
  root: z.object({ URLBase: text, device: z.array(z.unknown()) }),
})

const variable = z.object({
  name: text,
  allowedValueRange: z.object({ maximum: text }).catch({ maximum: '' }),
})
const variablesSchema = z.object({
  scpd: z.object({ serviceStateTable: z.object({ stateVariable: z.array(variable) }) }),
})

/** Undefined when whatever answers there is no renderer. */
export async function describeRenderer(
  network: UpnpNetwork,
  location: string,
  signal?: AbortSignal
): Promise<Renderer | undefined> {
  const { body } = await network.request({ url: location, signal })
  const root = readXml(body, descriptionSchema)?.root
  if (!root) return undefined

  for (const { UDN, friendlyName, modelName, ...device } of root.device.flatMap(withEmbedded)) {
    const services = device.serviceList.service.flatMap((listed) => {
      const [url, descriptionUrl] = [listed.controlURL, listed.SCPDURL].map((path) =>
        onSameHost(location, parseUrl(path, root.URLBase || location))
      )
      return url && descriptionUrl ? { type: listed.serviceType, url, descriptionUrl } : []
    })
    const find = (name: string) =>
      services.find(({ type }) => RegExp(`^urn:schemas-upnp-org:service:${name}:\\d$`).test(type))
    const rendering = find('RenderingControl')
    if (!rendering || !UDN) continue
    const names = [friendlyName, modelName, device.modelDescription].join(' ')
    return {
      endpointId: `upnp:${UDN.slice(0, LONGEST_ID)}`,
      label: (friendlyName || modelName || UDN).slice(0, LONGEST_LABEL),
      kind: /\b(d?tv|television|bravia|viera)\b/i.test(names) ? 'tv' : 'speaker',
      location,
      rendering,
      transport: find('AVTransport'),
      maxVolume: USUAL_MAX_VOLUME,
    }
  }
}

/** Each maker picks its own scale. Guessing 100 for a radio that ends at 32 would be deafening. */
export async function readMaxVolume(network: UpnpNetwork, { rendering }: Renderer) {
  const { body } = await network.request({ url: rendering.descriptionUrl })
  const variables = readXml(body, variablesSchema)?.scpd.serviceStateTable.stateVariable
  const max = Number(variables?.find(({ name }) => name === 'Volume')?.allowedValueRange.maximum)
  return Number.isInteger(max) && max > 0 ? max : USUAL_MAX_VOLUME
}

/** A renderer may be one part of a larger device. */
function withEmbedded(listed: unknown): z.infer<typeof listedDevice>[] {
  const device = listedDevice.safeParse(listed).data
  return device ? [device, ...device.deviceList.device.flatMap(withEmbedded)] : []
}

/** A device may not send the app to any other host. */
function onSameHost(location: string, url: URL | null) {
  return url?.protocol === 'http:' && url.hostname === new URL(location).hostname && url.href
}

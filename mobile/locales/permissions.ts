/** What iOS shows in its own permission sheets. It takes these at build time. */
export const PERMISSIONS = {
  en: {
    NSMicrophoneUsageDescription:
      'Glancewell records the phrases that you choose to record. They stay on this device.',
    NSMicrophoneInjectionUsageDescription:
      'Glancewell speaks your messages into phone calls, so that the other person hears them.',
    NSCameraUsageDescription:
      'Glancewell follows your head and eyes to move the pointer, takes photos for your tiles, and scans the codes of home devices. Face data never leaves this device.',
    NSPhotoLibraryUsageDescription: 'Glancewell puts the photos that you choose on your tiles.',
    NSLocalNetworkUsageDescription:
      'Glancewell finds and works the lights and other devices in your home.',
  },
  es: {
    NSMicrophoneUsageDescription:
      'Glancewell graba las frases que decides grabar. Se quedan en este dispositivo.',
    NSMicrophoneInjectionUsageDescription:
      'Glancewell dice tus mensajes en las llamadas, para que la otra persona los oiga.',
    NSCameraUsageDescription:
      'Glancewell sigue tu cabeza y tus ojos para mover el puntero, hace fotos para tus fichas y escanea los códigos de tus dispositivos. Los datos de tu cara nunca salen de este dispositivo.',
    NSPhotoLibraryUsageDescription: 'Glancewell pone en tus fichas las fotos que eliges.',
    NSLocalNetworkUsageDescription:
      'Glancewell busca y controla las luces y otros dispositivos de tu casa.',
  },
  fr: {
    NSMicrophoneUsageDescription:
      'Glancewell enregistre les phrases que vous choisissez d’enregistrer. Elles restent sur cet appareil.',
    NSMicrophoneInjectionUsageDescription:
      'Glancewell dit vos messages pendant les appels, pour que votre correspondant les entende.',
    NSCameraUsageDescription:
      'Glancewell suit votre tête et vos yeux pour déplacer le pointeur, prend des photos pour vos cases et scanne les codes de vos appareils. Les données de votre visage ne quittent jamais cet appareil.',
    NSPhotoLibraryUsageDescription:
      'Glancewell place sur vos cases les photos que vous choisissez.',
    NSLocalNetworkUsageDescription:
      'Glancewell trouve et commande les lampes et autres appareils de votre domicile.',
  },
  de: {
    NSMicrophoneUsageDescription:
      'Glancewell nimmt die Sätze auf, die du aufnehmen möchtest. Sie bleiben auf diesem Gerät.',
    NSMicrophoneInjectionUsageDescription:
      'Glancewell spricht deine Nachrichten in Anrufe, damit dein Gegenüber sie hört.',
    NSCameraUsageDescription:
      'Glancewell folgt deinem Kopf und deinen Augen, um den Zeiger zu bewegen, macht Fotos für deine Kacheln und scannt die Codes deiner Geräte. Gesichtsdaten verlassen dieses Gerät nie.',
    NSPhotoLibraryUsageDescription: 'Glancewell setzt die Fotos, die du wählst, auf deine Kacheln.',
    NSLocalNetworkUsageDescription:
      'Glancewell findet und steuert die Lampen und anderen Geräte bei dir zu Hause.',
  },
}

/** What iOS shows in its own permission sheets. It takes these at build time. */
export const PERMISSIONS = {
  en: {
    NSCameraUsageDescription:
      'Glancewell follows your head and eyes to move the pointer, and takes photos for your tiles. Face data never leaves this device.',
    NSPhotoLibraryUsageDescription: 'Glancewell puts the photos that you choose on your tiles.',
    NSLocalNetworkUsageDescription: 'Glancewell reaches a relay that runs in your home.',
  },
  es: {
    NSCameraUsageDescription:
      'Glancewell sigue tu cabeza y tus ojos para mover el puntero, y hace fotos para tus fichas. Los datos de tu cara nunca salen de este dispositivo.',
    NSPhotoLibraryUsageDescription: 'Glancewell pone en tus fichas las fotos que eliges.',
    NSLocalNetworkUsageDescription: 'Glancewell se conecta a un servidor que está en tu casa.',
  },
  fr: {
    NSCameraUsageDescription:
      'Glancewell suit votre tête et vos yeux pour déplacer le pointeur, et prend des photos pour vos cases. Les données de votre visage ne quittent jamais cet appareil.',
    NSPhotoLibraryUsageDescription:
      'Glancewell place sur vos cases les photos que vous choisissez.',
    NSLocalNetworkUsageDescription: 'Glancewell se connecte à un relais installé chez vous.',
  },
  de: {
    NSCameraUsageDescription:
      'Glancewell folgt deinem Kopf und deinen Augen, um den Zeiger zu bewegen, und macht Fotos für deine Kacheln. Gesichtsdaten verlassen dieses Gerät nie.',
    NSPhotoLibraryUsageDescription: 'Glancewell setzt die Fotos, die du wählst, auf deine Kacheln.',
    NSLocalNetworkUsageDescription: 'Glancewell verbindet sich mit einem Relay bei dir zu Hause.',
  },
}

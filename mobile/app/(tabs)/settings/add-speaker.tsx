export { AddSpeakerPage as default } from '@/components/devices/add-speaker-page'

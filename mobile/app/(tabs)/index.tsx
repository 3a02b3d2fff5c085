export { SpeakScreen as default } from '@/components/speak/speak-screen'

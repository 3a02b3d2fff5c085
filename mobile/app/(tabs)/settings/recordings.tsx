export { RecordingsScreen as default } from '@/components/recordings/recordings-screen'

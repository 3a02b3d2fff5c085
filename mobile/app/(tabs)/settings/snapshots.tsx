export { SnapshotsScreen as default } from '@/components/data/snapshots-screen'

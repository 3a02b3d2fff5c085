export { DeletedScreen as default } from '@/components/data/deleted-screen'

export { GuidePage as default } from '@/components/settings/guide-page'

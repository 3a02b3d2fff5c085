export { PrintScreen as default } from '@/components/vocabulary/print-screen'

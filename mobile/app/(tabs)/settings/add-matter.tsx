export { AddMatterPage as default } from '@/components/devices/add-matter-page'

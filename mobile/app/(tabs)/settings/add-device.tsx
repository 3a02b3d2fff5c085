export { AddDevicePage as default } from '@/components/devices/add-device-page'

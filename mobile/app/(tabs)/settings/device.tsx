export { DevicePage as default } from '@/components/devices/device-page'

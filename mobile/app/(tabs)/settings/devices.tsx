export { DeviceSettings as default } from '@/components/home/device-settings'

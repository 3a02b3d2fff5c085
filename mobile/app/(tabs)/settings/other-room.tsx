export { OtherRoomSettings as default } from '@/components/intercom/other-room-settings'

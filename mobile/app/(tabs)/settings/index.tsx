export { SettingsMenu as default } from '@/components/settings/settings-menu'

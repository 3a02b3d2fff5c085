export { AssistantSettings as default } from '@/components/assistant/assistant-settings'

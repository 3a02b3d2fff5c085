export { ErrorLogScreen as default } from '@/components/support/error-log-screen'

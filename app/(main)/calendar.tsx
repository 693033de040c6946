export { CalendarScreen as default } from '@/components/calendar/CalendarScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

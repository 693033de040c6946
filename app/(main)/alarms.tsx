export { AlarmsScreen as default } from '@/components/alarms/AlarmsScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

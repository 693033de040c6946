export { QiblaScreen as default } from '@/components/qibla/QiblaScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { DuasScreen as default } from '@/components/duas/DuasScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

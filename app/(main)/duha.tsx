export { DuhaScreen as default } from '@/components/duha/DuhaScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

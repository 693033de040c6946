export { MoreScreen as default } from '@/components/more/MoreScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

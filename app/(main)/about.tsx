export { AboutScreen as default } from '@/components/about/AboutScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

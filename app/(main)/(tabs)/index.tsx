export { HomeScreen as default } from '@/components/home/HomeScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { FastingScreen as default } from '@/components/fasting/FastingScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

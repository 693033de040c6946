export { LearnScreen as default } from '@/components/learn/LearnScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

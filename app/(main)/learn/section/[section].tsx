export { LearnSectionScreen as default } from '@/components/learn/LearnSectionScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { TasbihScreen as default } from '@/components/tasbih/TasbihScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

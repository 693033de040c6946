export { DuaCategoryScreen as default } from '@/components/duas/DuaCategoryScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

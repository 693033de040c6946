export { DuaScreen as default } from '@/components/duas/DuaScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { QuranScreen as default } from '@/components/quran/QuranScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

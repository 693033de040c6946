export { SurahScreen as default } from '@/components/quran/SurahScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

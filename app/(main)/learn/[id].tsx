export { ArticleScreen as default } from '@/components/learn/ArticleScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { BookmarksScreen as default } from '@/components/bookmarks/BookmarksScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

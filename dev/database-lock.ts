import { memoizeUntilRejected } from '@/lib/adapters/memoize-until-rejected';

import { showToast } from './toast';

/** Longer than a reloaded page takes to release its lock. */
const NOTICE_DELAY_MS = 1000;

/** Browser SQLite allows one tab. Resolves once no other tab holds the lock, and keeps it until this page closes. */
function requestDatabaseLock(): Promise<void> {
  let notice: HTMLElement | undefined;
  const timeoutId = setTimeout(() => {
    notice = showToast({
      title: 'Prohor is open in another tab',
      body: 'The browser preview can use its database in one tab at a time. Close the other tab to continue here.',
    });
  }, NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    navigator.locks.request('prohor-database', () => {
      clearTimeout(timeoutId);
      notice?.remove();
      resolve();
      return new Promise(() => {});
    });
  });
}

/** Memoized, because a retried startup would otherwise wait for this page's own lock. */
export const acquireDatabaseLock = memoizeUntilRejected(requestDatabaseLock);

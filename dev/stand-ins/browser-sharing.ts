import type { Sharing } from '@/lib/ports/device';

import { showToast } from '../toast';

/** Uses the Web Share API where the browser has it. Elsewhere it shows the text that a phone would share. */
export const browserSharing: Sharing = {
  async shareText(text) {
    if ('share' in navigator) await navigator.share({ text });
    else showToast({ title: 'Share', body: text, testId: 'share-sheet' });
  },
};

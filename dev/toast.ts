import { FONT_FAMILIES } from '@/lib/theme/typography';

const TOAST_STYLE = `position: fixed; top: 12px; left: 0; right: 0; z-index: 100000; width: min(94vw, 420px);
  max-height: 70vh; margin: auto; padding: 12px 16px; overflow: auto; border: 0; border-radius: 16px; text-align: left;
  white-space: pre-wrap; font: 14px/1.5 ${FONT_FAMILIES.regular}; color: white; background: #26292b;
  box-shadow: 0 8px 24px #0006;`;

interface Toast {
  title: string;
  body: string;
  testId?: string;
  onClick?: () => void;
}

/** Draws what a phone's system interface would, outside the React tree. A click dismisses it. */
export function showToast({ title, body, testId = 'toast', onClick }: Toast): HTMLElement {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const toast = document.createElement('button');
  toast.dataset.testid = testId;
  toast.style.cssText = TOAST_STYLE;
  toast.append(heading, `\n${body}`);
  toast.addEventListener('click', () => {
    toast.remove();
    onClick?.();
  });
  return document.body.appendChild(toast);
}

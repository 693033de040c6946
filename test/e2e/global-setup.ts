import { startPreviewServer } from '@/scripts/browser/preview-server';

export default async function setUpPreviewServer() {
  const { baseURL, stop } = await startPreviewServer();
  // Set PLAYWRIGHT_TEST_BASE_URL yourself to test against a running dev server.
  process.env.PLAYWRIGHT_TEST_BASE_URL ??= baseURL;
  return stop;
}

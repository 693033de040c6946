import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';

import { createTestRuntime } from './test-runtime';

/** Renders the real routes with React Native's own components. `options` are those of `createTestRuntime`. */
export async function renderApp(path, options) {
  const runtime = await createTestRuntime(options);
  await renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  return runtime;
}

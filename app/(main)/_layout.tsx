export { MainNavigator as default } from '@/components/shell/MainNavigator';

/** Puts the tabs under a deep link, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

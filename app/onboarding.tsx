export { OnboardingScreen as default } from '@/components/onboarding/OnboardingScreen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootNavigator as default } from '@/components/app/RootNavigator';

export const unstable_settings = { anchor: '(tabs)' };

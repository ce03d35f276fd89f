export { MainNavigator as default } from '@/features/shell/main-navigator';

// Keeps the tabs under a screen that a link or a notification opens, so that Back has a target.
export const unstable_settings = { anchor: '(tabs)' };

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { SettingsScreen as default } from '../../src/features/settings/overview/SettingsScreen';

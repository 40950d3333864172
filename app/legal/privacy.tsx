export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { PrivacyScreen as default } from '../../src/features/settings/legal/LegalScreen';

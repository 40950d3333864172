export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { TermsScreen as default } from '../../src/features/settings/legal/LegalScreen';

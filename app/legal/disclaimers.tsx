export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { DisclaimersScreen as default } from '../../src/features/settings/legal/LegalScreen';

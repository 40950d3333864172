export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { ProfileScreen as default } from '../../src/features/export/details/ProfileScreen';

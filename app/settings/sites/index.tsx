export { ScreenErrorFallback as ErrorBoundary } from '../../../src/components/ScreenErrorFallback';
export { SiteListScreen as default } from '../../../src/features/settings/sites/SiteListScreen';

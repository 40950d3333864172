export { ScreenErrorFallback as ErrorBoundary } from '../../../src/components/ScreenErrorFallback';
export { SiteEditorScreen as default } from '../../../src/features/settings/sites/SiteEditorScreen';

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { CitationListScreen as default } from '../../src/features/citations/list/CitationListScreen';

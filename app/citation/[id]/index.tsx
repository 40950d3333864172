export { ScreenErrorFallback as ErrorBoundary } from '../../../src/components/ScreenErrorFallback';
export { CitationDetailScreen as default } from '../../../src/features/citations/detail/CitationDetailScreen';

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { NewCitationScreen as default } from '../../src/features/citations/editor/CitationEditorScreens';

export { ScreenErrorFallback as ErrorBoundary } from '../../../src/components/ScreenErrorFallback';
export { EditCitationScreen as default } from '../../../src/features/citations/editor/CitationEditorScreens';

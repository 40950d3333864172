export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { LetterDetailsScreen as default } from '../../src/features/export/details/LetterDetailsScreen';

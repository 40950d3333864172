export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { LetterScreen as default } from '../../src/features/export/letter/LetterScreen';

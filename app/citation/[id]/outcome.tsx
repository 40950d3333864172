export { ScreenErrorFallback as ErrorBoundary } from '../../../src/components/ScreenErrorFallback';
export { OutcomeEditorScreen as default } from '../../../src/features/inspection/OutcomeEditorScreen';

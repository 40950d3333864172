export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { EditEventScreen as default } from '../../src/features/inspection/EventEditorScreens';

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { NewEventScreen as default } from '../../src/features/inspection/EventEditorScreens';

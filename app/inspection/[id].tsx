export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { InspectionScreen as default } from '../../src/features/inspection/InspectionScreen';

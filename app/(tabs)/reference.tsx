export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { ReferenceScreen as default } from '../../src/features/reference/ReferenceScreen';

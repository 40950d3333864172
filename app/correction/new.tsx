export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { NewAbatementScreen as default } from '../../src/features/abatement/editor/NewAbatementScreen';

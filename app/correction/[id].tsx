export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { EditAbatementScreen as default } from '../../src/features/abatement/editor/EditAbatementScreen';

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { AbatementListScreen as default } from '../../src/features/abatement/list/AbatementListScreen';

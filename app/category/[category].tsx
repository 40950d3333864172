export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { CategoryScreen as default } from '../../src/features/reference/CategoryScreen';

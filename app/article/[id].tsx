export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { ArticleScreen as default } from '../../src/features/reference/ArticleScreen';

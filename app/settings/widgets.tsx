export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { WidgetsScreen as default } from '../../src/features/settings/widgets/WidgetsScreen';

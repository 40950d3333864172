export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { DeleteDataScreen as default } from '../../src/features/settings/deleteData/DeleteDataScreen';

export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { AbatementLeadTimesScreen as default } from '../../src/features/settings/leadTimes/LeadTimesScreen';

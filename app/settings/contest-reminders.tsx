export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { ContestLeadTimesScreen as default } from '../../src/features/settings/leadTimes/LeadTimesScreen';

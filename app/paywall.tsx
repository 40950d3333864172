export { ScreenErrorFallback as ErrorBoundary } from '../src/components/ScreenErrorFallback';
export { PaywallScreen as default } from '../src/features/paywall/PaywallScreen';

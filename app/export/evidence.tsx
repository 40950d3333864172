export { ScreenErrorFallback as ErrorBoundary } from '../../src/components/ScreenErrorFallback';
export { EvidenceScreen as default } from '../../src/features/export/evidence/EvidenceScreen';

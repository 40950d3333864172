import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const LEGAL_PAGES = ['disclaimers', 'terms', 'privacy'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LEGAL_PAGE_ICONS: Record<LegalPage, LucideIcon> = {
  disclaimers: Scale,
  terms: FileText,
  privacy: ShieldCheck,
};

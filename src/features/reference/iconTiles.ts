import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pin from 'lucide-react-native/icons/pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { CLASSIFICATION_TONES } from '../../components/citationTags';
import type { ReferenceArticle, ReferenceCategory } from '../../domain/reference';
import type { Tone } from '../../theme/tokens';

interface TileStyle {
  icon: LucideIcon;
  tone: Tone;
}

export const CATEGORY_TILES: Record<ReferenceCategory, TileStyle> = {
  standards: { icon: HardHat, tone: 'warning' },
  classifications: { icon: Layers, tone: 'accent' },
  procedure: { icon: Scale, tone: 'info' },
  'state-plans': { icon: MapIcon, tone: 'success' },
  alternatives: { icon: LifeBuoy, tone: 'neutral' },
};

const ARTICLE_TILES: Record<string, Partial<TileStyle>> = {
  'classification-willful': { icon: OctagonAlert, tone: CLASSIFICATION_TONES.willful },
  'classification-serious': { icon: TriangleAlert, tone: CLASSIFICATION_TONES.serious },
  'classification-repeat': { icon: Repeat, tone: CLASSIFICATION_TONES.repeat },
  'classification-other': { icon: Info, tone: CLASSIFICATION_TONES.other },
  'classification-failure-to-abate': { icon: Clock, tone: 'neutral' },
  'classification-de-minimis': { icon: Feather, tone: 'neutral' },
  'procedure-reading': { icon: FileText },
  'procedure-posting': { icon: Pin },
  'procedure-counting': { icon: CalendarDays },
  'procedure-informal-conference': { icon: Users },
  'procedure-notice-of-contest': { icon: Mail },
  'procedure-simplified': { icon: Route },
  'procedure-missed-deadline': { icon: CalendarX },
  'procedure-certification': { icon: ClipboardCheck },
  'procedure-more-time': { icon: CalendarPlus },
  'procedure-penalties': { icon: Banknote },
  'alternative-review-commission': { icon: Landmark },
  'alternative-informal-conference': { icon: Users },
  'alternative-attorney': { icon: Briefcase },
  'alternative-sba': { icon: Store },
  'alternative-state-plan': { icon: MapPin },
};

export function getArticleTile({ id, category }: ReferenceArticle): TileStyle {
  return { ...CATEGORY_TILES[category], ...ARTICLE_TILES[id] };
}

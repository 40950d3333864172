import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';

import { type Countdown, formatCountdown, type Urgency } from '../domain/countdown';
import type { Classification } from '../domain/model';
import type { Tone } from '../theme/tokens';
import type { TagProps } from './Tag';

export const CLASSIFICATION_TONES: Record<Classification, Tone> = {
  willful: 'danger',
  serious: 'warning',
  repeat: 'accent',
  other: 'info',
};

const URGENCY_TONES: Record<Urgency, Tone> = {
  normal: 'success',
  soon: 'warning',
  critical: 'danger',
  inactive: 'neutral',
};

export function getClassificationTag(classification: Classification, t: TFunction): TagProps {
  return { label: t(`classification.${classification}`), tone: CLASSIFICATION_TONES[classification] };
}

export function getCountdownTag(countdown: Countdown, t: TFunction): TagProps {
  return { label: formatCountdown(countdown, t), tone: URGENCY_TONES[countdown.urgency], icon: Clock };
}

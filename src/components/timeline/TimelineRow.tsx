import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatWeekdayDate } from '../../domain/dateFormat';
import { formatItemNumbers } from '../../domain/inspection';
import type { IsoDate } from '../../domain/isoDate';
import { joinDetails } from '../../domain/text';
import type { TimelineEntry } from '../../domain/timeline';
import { createStyleHook, usePalette } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { describeEntry } from './describeEntry';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** The number of items in the timeline. An entry that concerns fewer names them. */
  itemCount: number;
  isLast: boolean;
  today: IsoDate;
}

const MAX_NAMED_ITEM_COUNT = 3;

export function TimelineRow({ entry, itemCount, isLast, today }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const { title, icon, tone, remark, text, warning, route } = describeEntry(entry, today, t);

  function formatItems({ citations }: TimelineEntry): string | undefined {
    if (citations.length === itemCount) return undefined;
    if (citations.length > MAX_NAMED_ITEM_COUNT)
      return t('citations.detail.inspectionItems', { count: citations.length });
    return citations.map((citation) => formatItemNumbers(citation, t) ?? citation.standardSection).join('; ');
  }

  const dateText = formatWeekdayDate(entry.date, today);
  const isUpperBound = entry.kind === 'abatement_completed' && entry.abatement.correctedDuringInspection;
  const details = joinDetails([
    isUpperBound ? t('inspection.timeline.byDate', { date: dateText }) : dateText,
    formatItems(entry),
    remark,
  ]);
  const content = (
    <>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={26} isRound />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{details}</AppText>
        {text !== undefined && (
          <AppText variant="secondary" color={palette.text} numberOfLines={3}>
            {text}
          </AppText>
        )}
        {warning !== undefined && <Tag label={warning} tone="warning" icon={TriangleAlert} />}
      </View>
    </>
  );
  if (route === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={[title, details, text, warning].filter(Boolean).join(', ')}
      onPress={() => router.navigate(route)}
      style={styles.row}
    >
      {content}
      <ChevronRight size={18} color={palette.textSecondary} style={styles.chevron} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  text: { flex: 1, alignItems: 'flex-start', gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
  chevron: { marginTop: spacing.xs },
}));

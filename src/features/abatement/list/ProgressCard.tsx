import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { SurfaceCard } from '../../../components/SurfaceCard';
import {
  ABATEMENT_GROUPS,
  findNextAbatementDate,
  type GroupedAbatements,
} from '../../../domain/abatementGroups';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { useToday } from '../../../hooks/useAppState';
import { spacing } from '../../../theme/tokens';

export function ProgressCard({ groups }: { groups: GroupedAbatements }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const doneCount = groups.done.length;
  const totalCount = ABATEMENT_GROUPS.reduce((sum, group) => sum + groups[group].length, 0);
  const progressText = t('abatement.progress', { doneCount, totalCount });
  const nextDate = findNextAbatementDate(groups);
  return (
    <SurfaceCard>
      <View style={styles.textRow}>
        <AppText variant="cardTitle">{progressText}</AppText>
        {nextDate !== null && (
          <AppText variant="secondary">
            {t('abatement.nextDate', { date: formatWeekdayDate(nextDate, today) })}
          </AppText>
        )}
      </View>
      <ProgressBar label={progressText} doneCount={doneCount} totalCount={totalCount} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

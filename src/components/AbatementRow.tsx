import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AbatementGroup } from '../domain/abatementGroups';
import type { AbatementWithRecord } from '../domain/records';
import { useToday } from '../hooks/useAppState';
import { usePalette } from '../theme/palette';
import { spacing, type Tone } from '../theme/tokens';
import { type AbatementSummary, formatSpokenSummary, summarizeAbatement } from './abatementSummary';
import { AppText } from './AppText';
import { RowIcon } from './IconTile';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

const GROUP_TILES: Record<AbatementGroup, { icon: LucideIcon; tone: Tone }> = {
  overdue: { icon: TriangleAlert, tone: 'danger' },
  due_soon: { icon: Clock, tone: 'warning' },
  open: { icon: Wrench, tone: 'info' },
  done: { icon: Check, tone: 'success' },
};

/** The tags move below the text when less than this width would be left for it. */
const MIN_TEXT_WIDTH = 148;

export function openAbatementEditor(abatementId: string): void {
  router.navigate(`/correction/${abatementId}`);
}

export function AbatementRowContent({ summary }: { summary: AbatementSummary }): ReactElement {
  const { action, group, subtitle, tags, note } = summary;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <RowIcon {...GROUP_TILES[group]} />
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {action}
            </AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
          <View style={styles.tags}>
            {tags.map(({ label, tone, icon }) => (
              <Tag key={label} label={label} tone={tone} icon={icon} />
            ))}
          </View>
        </View>
        {note !== null && (
          <AppText
            variant={note.tone === 'neutral' ? 'secondary' : 'label'}
            color={note.tone === 'neutral' ? undefined : palette.tones[note.tone].foreground}
          >
            {note.text}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** One abatement of a citation, as a row of a `RowGroup`. It opens the editor. */
export function AbatementRow({ abatement, record }: AbatementWithRecord): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeAbatement(abatement, record.citation, useToday(), t);
  return (
    <Touchable label={formatSpokenSummary(summary)} onPress={() => openAbatementEditor(abatement.id)}>
      <AbatementRowContent summary={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { flex: 1, gap: 2 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  tags: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.xs },
});

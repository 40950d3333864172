import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { joinDetails } from '../../../domain/text';
import { useAppState } from '../../../hooks/useAppState';
import type { DocumentSummary } from '../../../state/exports';
import { spacing } from '../../../theme/tokens';

/** This line is fixed on screen, so it must leave room for the pages. */
const MAX_FONT_SCALE = 1.3;

function formatSummary({ pageCount, paperSize, photoCount }: DocumentSummary, t: TFunction): string {
  return joinDetails([
    t('exportPreview.pageCount', { count: pageCount }),
    t(`exportPreview.paperSize.${paperSize}`),
    photoCount > 0 && t('exportPreview.photoCount', { count: photoCount }),
  ]);
}

/** The progress of the photos while they are being prepared, and otherwise the size of the document. */
export function ExportStatus({ summary }: { summary: DocumentSummary | null }): ReactElement | null {
  const { t } = useTranslation();
  const progress = useStore(useAppState().exports.progressStore, (state) => state.photoProgress);
  if (progress === null) {
    return (
      summary && (
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {formatSummary(summary, t)}
        </AppText>
      )
    );
  }
  const { completedCount, totalCount } = progress;
  const label = t('exportPreview.photoProgress', { number: completedCount + 1, totalCount });
  return (
    <View style={styles.progress}>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.progressText}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={label} doneCount={completedCount} totalCount={totalCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, textAlign: 'center' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progressText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bar: { flexGrow: 1, minWidth: 64 },
});

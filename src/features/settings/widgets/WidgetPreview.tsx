import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { buildWidgetSnapshot, getWidgetEntry } from '../../../domain/widgetSnapshot';
import { useRecords, useRecordState, useToday } from '../../../hooks/useAppState';
import { hasUnreadableRecords } from '../../../state/widgets';
import { spacing } from '../../../theme/tokens';
import { HomeScreenPicture } from './HomeScreenPicture';
import { LockScreenPicture } from './LockScreenPicture';

export type Placement = 'home' | 'lock';

/** What the widgets show today with Pro, whatever the entitlement. */
export function WidgetPreview({ placement }: { placement: Placement }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const isIncomplete = useRecordState(({ unreadableKeys }) => hasUnreadableRecords(unreadableKeys));
  const snapshot = useMemo(
    () =>
      buildWidgetSnapshot({ records, today, entitlement: 'pro', hasUnreadableRecords: isIncomplete }, t, 0),
    [records, today, isIncomplete, t],
  );
  const entry = getWidgetEntry(snapshot, today);
  const shownItems =
    placement === 'home' && entry.secondary !== null ? [entry.primary, entry.secondary] : [entry.primary];
  const content = shownItems.map(({ accessibilityLabel }) => accessibilityLabel).join('. ');

  return (
    <View style={styles.preview}>
      <View accessible role="img" aria-label={t('widgets.screen.previewLabel', { content })}>
        {placement === 'home' ? (
          <HomeScreenPicture entry={entry} />
        ) : (
          <LockScreenPicture item={entry.primary} />
        )}
      </View>
      <AppText variant="secondary" style={styles.caption}>
        {t('widgets.screen.caption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  caption: { textAlign: 'center' },
});

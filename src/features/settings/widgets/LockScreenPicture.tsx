import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavyPanel } from '../../../components/NavyPanel';
import type { WidgetItem } from '../../../domain/widgetItem';
import { fonts, navy, radius, spacing } from '../../../theme/tokens';
import { WidgetLines, WidgetRing, WidgetText } from './WidgetParts';

/** The inline, rectangular and circular widgets around the iPhone's clock. */
export function LockScreenPicture({ item }: { item: WidgetItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <NavyPanel style={styles.screen}>
      <View>
        <Lock size={18} color={navy.textSecondary} />
      </View>
      <View style={styles.inline}>
        <Clock size={15} color={navy.text} />
        <WidgetText variant="bodyStrong">{item.summary}</WidgetText>
      </View>
      <WidgetText style={styles.time}>{t('widgets.screen.previewTime')}</WidgetText>
      <View style={styles.accessories}>
        <WidgetLines item={item} headlineVariant="cardTitle" />
        <View style={styles.circular}>
          <WidgetRing item={item} size={58} color={navy.text} />
        </View>
      </View>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  /** As tall as the home screen picture, so that switching between them moves nothing. */
  screen: {
    minHeight: 360,
    borderWidth: 1,
    borderColor: navy.overlay,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xxl },
  time: { fontFamily: fonts.semibold, fontSize: 88, lineHeight: 104, letterSpacing: -2 },
  accessories: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
    marginTop: spacing.sm,
  },
  circular: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: navy.overlay },
});

import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CountdownRing } from '../../../components/CountdownRing';
import { MessagePanel } from '../../../components/MessagePanel';
import { NavyPanel } from '../../../components/NavyPanel';
import { FEDERAL, getContestRule } from '../../../domain/contestDeadline';
import { usePalette } from '../../../theme/palette';
import { navy, spacing } from '../../../theme/tokens';

const { dayCount } = getContestRule(FEDERAL);

export function NoCitationsPanel({ onAdd }: { onAdd: () => void }): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const illustration = (
    <NavyPanel style={styles.logo}>
      <CountdownRing segmentCount={dayCount} litCount={dayCount} size={100}>
        <AppText variant="ringNumber" color={navy.text} maxFontSizeMultiplier={1}>
          {dayCount}
        </AppText>
      </CountdownRing>
    </NavyPanel>
  );
  return (
    <MessagePanel
      illustration={illustration}
      title={t('citations.empty.title')}
      message={t('citations.empty.message')}
    >
      <Button icon={Plus} label={t('citations.add')} onPress={onAdd} style={styles.button} />
      <View style={styles.privacy}>
        <Lock size={14} color={palette.textSecondary} />
        <AppText variant="secondary" style={styles.privacyText}>
          {t('citations.empty.privacy')}
        </AppText>
      </View>
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  logo: { padding: 18, borderRadius: 36 },
  button: { paddingHorizontal: spacing.xxl },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});

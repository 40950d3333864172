import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CountdownRing } from '../../components/CountdownRing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { navy, radius, spacing } from '../../theme/tokens';

const RING_SEGMENT_COUNT = 15;

const VARIANTS = {
  locked: { Icon: Lock, ringColor: navy.ring.normal },
  noPasscode: { Icon: LockOpen, ringColor: navy.ring.soon },
};

function FailureNotice(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('lock.failed'));
  return (
    <View style={styles.failure}>
      <CircleAlert size={20} color={navy.ring.critical} />
      <AppText variant="control" color={navy.text} style={styles.failureText}>
        {t('lock.failed')}
      </AppText>
    </View>
  );
}

/** The content of the navy overlay while the app is locked. */
export function LockScreen(): ReactElement {
  const { lock } = useAppState();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { hasBiometrics, isAuthenticating, unlockResult } = useStore(lock.store);
  const variant = unlockResult === 'no_passcode' ? 'noPasscode' : 'locked';
  const { Icon, ringColor } = VARIANTS[variant];
  const authenticationIcon = hasBiometrics ? ScanFace : KeyRound;
  useAnnouncement(t(`lock.${variant}.message`));

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + spacing.lg }]}>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CountdownRing
          segmentCount={RING_SEGMENT_COUNT}
          litCount={RING_SEGMENT_COUNT}
          color={ringColor}
          size={128}
        >
          <Icon size={44} strokeWidth={1.75} color={navy.text} />
        </CountdownRing>
        <AppText role="heading" variant="screenTitle" color={navy.text} style={styles.title}>
          {t(`lock.${variant}.title`)}
        </AppText>
        <AppText color={navy.textSecondary} style={styles.message}>
          {t(`lock.${variant}.message`)}
        </AppText>
      </ScrollView>
      <View style={styles.footer}>
        {unlockResult === 'failed' && !isAuthenticating && <FailureNotice />}
        <Button
          variant="onNavy"
          icon={variant === 'locked' ? authenticationIcon : undefined}
          label={t(`lock.${variant}.action`)}
          onPress={() => void lock.unlock()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  title: { marginTop: spacing.xxl, textAlign: 'center' },
  message: { maxWidth: 340, marginTop: spacing.sm, textAlign: 'center' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: navy.overlay,
  },
  failureText: { flex: 1 },
});
